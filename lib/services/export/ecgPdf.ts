import { sum } from 'd3-array';

import { selectRecordingsByIds } from '@/lib/db/recordings';
import {
  countEcgReportPages,
  type EcgReportItem,
  renderEcgReport,
  type ReportSettings,
} from '@/lib/reports';
import type { ServiceDependencies } from '@/types/dependencies';
import type { Recording } from '@/types/recording';

import { createBaseName } from './fileName';
import { loadReportItem } from './reportItems';
import type { ExportJob, ExportSelection, FilePlan, WriteResult } from './types';
import { createZipWriter } from './zipWriter';

/** iOS prints in memory, so a longer report is split into several PDFs. */
export const MAX_PDF_PAGE_COUNT = 50;

/** The recordings of one PDF. */
interface Part {
  recordings: Recording[];
  pageCount: number;
}

/** Keeps the pages of each recording in one part. */
function splitIntoParts(recordings: Recording[], settings: ReportSettings): Part[] {
  const parts: Part[] = [];
  for (const [index, pageCount] of countEcgReportPages(recordings, settings).entries()) {
    const recording = recordings[index];
    const lastPart = parts.at(-1);
    if (lastPart && lastPart.pageCount + pageCount <= MAX_PDF_PAGE_COUNT) {
      lastPart.recordings.push(recording);
      lastPart.pageCount += pageCount;
    } else {
      parts.push({ recordings: [recording], pageCount });
    }
  }
  return parts;
}

/** Holds one part at a time. Reading and printing a recording are one step of progress each. */
async function printParts(
  { dependencies, reportProgress }: ExportJob,
  parts: Part[],
  settings: ReportSettings,
  savePdf: (pdfBytes: Uint8Array, partIndex: number) => Promise<void>,
): Promise<WriteResult> {
  const context = { ...settings, fonts: await dependencies.loadReportFonts() };
  const stepCount = 2 * sum(parts, ({ recordings }) => recordings.length);
  let completedCount = 0;
  let damagedCount = 0;

  for (const [partIndex, { recordings }] of parts.entries()) {
    const items: EcgReportItem[] = [];
    for (const { id } of recordings) {
      items.push(await loadReportItem(dependencies, id));
      completedCount++;
      await reportProgress(completedCount / stepCount);
    }
    const { html, pageSize } = renderEcgReport(items, context);
    await savePdf(await dependencies.printer.printPdf(html, pageSize), partIndex);
    damagedCount += items.filter(({ samplesUv }) => !samplesUv).length;
    completedCount += items.length;
    await reportProgress(completedCount / stepCount);
  }
  return { damagedCount };
}

async function writeZip(
  job: ExportJob,
  parts: Part[],
  settings: ReportSettings,
): Promise<WriteResult> {
  const zipWriter = createZipWriter(job.writer);
  const result = await printParts(job, parts, settings, (pdfBytes, partIndex) => {
    const partNumber = String(partIndex + 1).padStart(String(parts.length).length, '0');
    const baseName = createBaseName('ecg', parts[partIndex].recordings, settings);
    return zipWriter.addEntry(`${partNumber}_${baseName}.pdf`, pdfBytes);
  });
  await zipWriter.finishArchive();
  return result;
}

export async function planEcgPdf(
  { recordings: summaries, settings }: ExportSelection,
  { database }: ServiceDependencies,
): Promise<FilePlan> {
  const recordingIds = summaries.map(({ id }) => id);
  const recordings = await database.runQuery((sql) => selectRecordingsByIds(sql, recordingIds));
  const parts = splitIntoParts(recordings, settings);
  const countPages = (): number => sum(parts, (part) => part.pageCount);
  if (parts.length > 1) {
    return { fileType: 'zip', countPages, writeFile: (job) => writeZip(job, parts, settings) };
  }
  return {
    fileType: 'pdf',
    countPages,
    writeFile: (job) => printParts(job, parts, settings, (bytes) => job.writer.appendBytes(bytes)),
  };
}
