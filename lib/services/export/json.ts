import { JSON_END, renderJsonRecording, renderJsonStart } from '@/lib/reports/json';

import { loadReportItem } from './reportItems';
import type { ExportJob, ExportSelection, FilePlan, WriteResult } from './types';

/** Holds the samples of one recording at a time. */
async function writeJson(
  { dependencies, writer, reportProgress }: ExportJob,
  selection: ExportSelection,
): Promise<WriteResult> {
  const { recordings, settings } = selection;
  const encoder = new TextEncoder();
  let damagedCount = 0;

  await writer.appendBytes(encoder.encode(renderJsonStart(selection, settings)));
  for (const [index, { id }] of recordings.entries()) {
    const item = await loadReportItem(dependencies, id);
    if (!item.samplesUv) damagedCount++;
    await writer.appendBytes(encoder.encode(renderJsonRecording(item, index, settings.privacy)));
    await reportProgress((index + 1) / recordings.length);
  }
  await writer.appendBytes(encoder.encode(JSON_END));
  return { damagedCount };
}

export function planJson(selection: ExportSelection): FilePlan {
  return {
    fileType: 'json',
    countPages: () => null,
    writeFile: (job) => writeJson(job, selection),
  };
}
