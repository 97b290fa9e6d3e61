import { range } from 'd3-array';

import { STANDARD_GAIN_MM_PER_MV, STANDARD_SPEED_MM_PER_S } from '@/lib/charts/ecgGrid';
import { filterEcg } from '@/lib/ecg';
import type { Recording } from '@/types/recording';

import { createSpacer, stackBlocks } from '../layout/blocks';
import { markup } from '../layout/markup';
import { type Block, paginateSections, type Section, SECTION_GAP_PT } from '../layout/pagination';
import {
  formatHeading,
  isolateText,
  joinPhrases,
  joinText,
  layoutText,
  TEXT_STYLES,
  translateRichText,
} from '../layout/text';
import { getPageSize, PT_PER_MM } from '../paper';
import {
  getContentHeightPt,
  type Page,
  type PageFrame,
  type ReportLayout,
} from '../parts/document';
import { formatCalibration } from '../parts/ecgPaper';
import { layoutRunningHeader, layoutTitleHeader } from '../parts/headers';
import { createNoteRow } from '../parts/noteRow';
import { describePerson, keepLeftToRight } from '../parts/phrases';
import type { EcgReportItem, RenderSettings } from '../types';
import { layoutMeasurements } from './measurements';
import { writeRemarks } from './remarks';
import { countStrips, layoutStrips, PAPER_WIDTH_MM, STRIPS_PER_PAGE, type Trace } from './strips';

const CONTENT_WIDTH_PT = Math.ceil(PAPER_WIDTH_MM * PT_PER_MM);
/** The longest recording that is analysed. It bounds the pages of one that is too long. */
const MAX_PRINTED_DURATION_S = 600;
const MAX_INLINE_NOTE_HEIGHT_PT = 3 * TEXT_STYLES.compact.lineHeightPt;

function getPageFrame({ paper }: RenderSettings): PageFrame {
  return { pageSize: getPageSize(paper, 'landscape'), contentWidthPt: CONTENT_WIDTH_PT };
}

/** Without a sample rate there is no time scale, so no trace is printed. */
function getPrintedDurationS({ sampleRateHz, durationS }: Recording): number {
  return sampleRateHz ? Math.min(durationS, MAX_PRINTED_DURATION_S) : 0;
}

function countTracePages(recording: Recording): number {
  return Math.max(1, Math.ceil(countStrips(getPrintedDurationS(recording)) / STRIPS_PER_PAGE));
}

function layoutHeader(
  settings: RenderSettings,
  { startedAt }: Recording,
  isFirstPage: boolean,
): Block {
  const { t, formatDate } = settings.localizer;
  const subtitle = joinPhrases([
    formatDate(startedAt, 'weekdayDate'),
    formatDate(startedAt, 'time'),
    describePerson(settings),
  ]);
  const layout = isFirstPage ? layoutTitleHeader : layoutRunningHeader;
  return layout(t('ecgReport.title'), subtitle, CONTENT_WIDTH_PT);
}

/** A short note goes above the trace. A longer one gets pages of its own after it. */
function layoutNote(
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

/** The filter is designed for the sample rates that the analysis accepts. */
function isFiltered({ analysis }: EcgReportItem): boolean {
  return analysis.unreadableReason !== 'sampleRateOutOfRange';
}

function createTrace(item: EcgReportItem): Trace | null {
  const { recording, analysis, samplesUv } = item;
  const { sampleRateHz } = recording;
  const durationS = getPrintedDurationS(recording);
  if (!samplesUv || !sampleRateHz || countStrips(durationS) === 0) return null;
  const printedUv = isFiltered(item) ? filterEcg({ samplesUv, sampleRateHz }) : samplesUv;
  return { signal: { samplesUv: printedUv, sampleRateHz }, durationS, analysis };
}

function layoutTraceCaption(
  { localizer, thresholds }: RenderSettings,
  item: EcgReportItem,
  isFirstPage: boolean,
): Block {
  const { t, formatNumber } = localizer;
  const band = keepLeftToRight(localizer, `${formatNumber(0.5, 1)}–${formatNumber(40)}`);
  const hasRanges =
    item.analysis.quality !== 'unreadable' &&
    Object.values(thresholds).some(({ enabled }) => enabled);
  const text = joinPhrases([
    formatCalibration(localizer, {
      speedMmPerS: STANDARD_SPEED_MM_PER_S,
      gainMmPerMv: STANDARD_GAIN_MM_PER_MV,
    }),
    isFiltered(item) && t('ecgReport.caption.filter', { band }),
    t('ecgReport.caption.printScale'),
    item.analysis.beatIncluded.includes(false) && t('ecgReport.caption.excludedBeat'),
    isFirstPage && hasRanges && t('ecgReport.caption.ranges'),
    item.recording.durationS > MAX_PRINTED_DURATION_S && t('ecgReport.caption.truncated'),
  ]);
  return stackBlocks([createSpacer(2.25), layoutText(text, 'caption', CONTENT_WIDTH_PT)]);
}

function layoutRecordingPages(settings: RenderSettings, item: EcgReportItem): Page[] {
  const contentHeightPt = getContentHeightPt(settings, getPageFrame(settings));
  const note = layoutNote(settings, item.recording);
  const trace = createTrace(item);
  const findings = stackBlocks([
    layoutMeasurements(settings, item, CONTENT_WIDTH_PT),
    layoutText(writeRemarks(settings, item), 'compact', CONTENT_WIDTH_PT),
    ...note.inlineBlocks,
  ]);
  const tracePages = range(trace ? countTracePages(item.recording) : 1).map((pageIndex): Page => {
    const isFirstPage = pageIndex === 0;
    const header = layoutHeader(settings, item.recording, isFirstPage);
    const blocks = isFirstPage ? [findings] : [];
    if (!trace) return { header, blocks };
    const caption = layoutTraceCaption(settings, item, isFirstPage);
    const findingsHeightPt = isFirstPage ? findings.heightPt + SECTION_GAP_PT : 0;
    const availablePt = contentHeightPt - header.heightPt - findingsHeightPt - caption.heightPt;
    const strips = layoutStrips(settings.localizer, trace, pageIndex, Math.floor(availablePt));
    return { header, blocks: [...blocks, stackBlocks([strips, caption])] };
  });
  return [...tracePages, ...note.pages];
}

export function countRecordingPages(settings: RenderSettings, recording: Recording): number {
  return countTracePages(recording) + layoutNote(settings, recording).pages.length;
}

export function layoutEcgReport(settings: RenderSettings, items: EcgReportItem[]): ReportLayout {
  return {
    ...getPageFrame(settings),
    title: settings.localizer.t('ecgReport.title'),
    pages: items.flatMap((item) => layoutRecordingPages(settings, item)),
  };
}
