import { range } from 'd3-array';

import type { Recording } from '@/types/recording';

import { stackBlocks } from '../layout/blocks';
import { SECTION_GAP_PT } from '../layout/pagination';
import { layoutText } from '../layout/text';
import { getContentHeightPt, type Page, type ReportLayout } from '../parts/document';
import type { EcgReportItem, RenderSettings } from '../types';
import { CONTENT_WIDTH_PT, getPageFrame, layoutHeader } from './frame';
import { layoutMeasurements } from './measurements';
import { layoutNote } from './note';
import { writeRemarks } from './remarks';
import { layoutStrips } from './strips';
import { countTracePages, createTrace, layoutTraceCaption } from './trace';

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
