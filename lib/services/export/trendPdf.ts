import { countTrendReportPages, getTrendDetailIds, renderTrendReport } from '@/lib/reports';
import type { Analysis } from '@/types/analysis';

import { requireRecordingDetail } from './reportItems';
import type { ExportJob, ExportSelection, FilePlan, WriteResult } from './types';

/** Reading, rendering and printing. */
const STEP_COUNT = 3;

/** Decrypts no samples, so a damaged blob does not affect this format. */
async function writeTrendPdf(
  { dependencies, writer, reportProgress }: ExportJob,
  selection: ExportSelection,
): Promise<WriteResult> {
  const context = { ...selection.settings, fonts: await dependencies.loadReportFonts() };
  const details = new Map<string, Analysis>();
  for (const recordingId of getTrendDetailIds(selection)) {
    details.set(recordingId, (await requireRecordingDetail(dependencies, recordingId)).analysis);
  }
  await reportProgress(1 / STEP_COUNT);

  const { html, pageSize } = renderTrendReport({ ...selection, details }, context);
  await reportProgress(2 / STEP_COUNT);

  await writer.appendBytes(await dependencies.printer.printPdf(html, pageSize));
  await reportProgress(1);
  return { damagedCount: 0 };
}

export function planTrendPdf(selection: ExportSelection): FilePlan {
  return {
    fileType: 'pdf',
    countPages: () => countTrendReportPages(selection, selection.settings),
    writeFile: (job) => writeTrendPdf(job, selection),
  };
}
