import type { Recording } from '@/types/recording';

import { createSpacer, stackBlocks } from '../layout/blocks';
import { markup } from '../layout/markup';
import { type Block, paginateSections, type Section } from '../layout/pagination';
import {
  formatHeading,
  isolateText,
  joinText,
  layoutText,
  TEXT_STYLES,
  translateRichText,
} from '../layout/text';
import { getContentHeightPt, type Page } from '../parts/document';
import { createNoteRow } from '../parts/noteRow';
import type { RenderSettings } from '../types';
import { CONTENT_WIDTH_PT, getPageFrame, layoutHeader } from './frame';

const MAX_INLINE_NOTE_HEIGHT_PT = 3 * TEXT_STYLES.compact.lineHeightPt;

/** A short note goes above the trace. A longer one gets pages of its own after it. */
export function layoutNote(
  settings: RenderSettings,
  recording: Recording,
): { inlineBlocks: Block[]; pages: Page[] } {
  const { t } = settings.localizer;
  const notes = recording.notes.trim();
  if (notes === '') return { inlineBlocks: [], pages: [] };
  const inlineText = joinText(
    [translateRichText(t, 'ecgReport.remarks.note'), isolateText(notes)],
    ' ',
  );
  const inlineBlock = layoutText(inlineText, 'compact', CONTENT_WIDTH_PT);
  if (inlineBlock.heightPt <= MAX_INLINE_NOTE_HEIGHT_PT)
    return { inlineBlocks: [inlineBlock], pages: [] };

  const header = layoutHeader(settings, recording, false);
  const title = formatHeading(t('report.notes.title'), t('report.notes.remark'));
  const heading = stackBlocks([layoutText(title, 'heading', CONTENT_WIDTH_PT), createSpacer(4.5)]);
  const section: Section = {
    rows: [
      createNoteRow(notes, { widthPt: CONTENT_WIDTH_PT, paddingPt: 0, renderPart: (text) => text }),
    ],
    frameHeightPt: heading.heightPt,
    renderFrame: (rows) => markup`${heading.render()}${rows}`,
    minStartHeightPt: 0,
  };
  const pageHeightPt = getContentHeightPt(settings, getPageFrame(settings)) - header.heightPt;
  return {
    inlineBlocks: [],
    pages: paginateSections([section], pageHeightPt).map((blocks) => ({ header, blocks })),
  };
}
