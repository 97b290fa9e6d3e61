import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join, parse } from 'node:path';

import { MAX_PDF_PAGE_COUNT } from '@/lib/services/export/ecgPdf';
import { exportRecordings } from '@/lib/services/export/exportRecordings';
import { type ExportPlan, planExport } from '@/lib/services/export/planExport';
import type { ExportRequest } from '@/lib/services/export/types';
import { updateProfile } from '@/lib/services/profile';

import { importInput } from './importInput';
import { getExtension, type ReportOptions } from './options';
import { createChromiumPrinter, launchChromium } from '../node/chromium';
import { createDiskExportDirectory } from '../node/exportDirectory';
import { htmlPrinter } from '../standIns/printer';

const ZIP_RULE = `an ECG report is one PDF up to ${MAX_PDF_PAGE_COUNT} pages, and a ZIP of PDFs past that`;

/** Returns `requestedFile`, with .pdf and .zip exchanged when the page count requires it. */
function resolveOutputFile(requestedFile: string, { fileType, countPages }: ExportPlan): string {
  const extension = getExtension(requestedFile);
  if (extension === '.html' && fileType === 'zip') {
    throw new RangeError(
      `an .html --output-file holds at most ${MAX_PDF_PAGE_COUNT} ECG pages, got ${countPages()}; use .zip`,
    );
  }
  if (extension === '.html' || extension === `.${fileType}`) return requestedFile;

  const { dir, name } = parse(requestedFile);
  const outputFile = join(dir, `${name}.${fileType}`);
  if (existsSync(outputFile)) {
    throw new Error(`${outputFile} exists; pass it as --output-file to replace it (${ZIP_RULE})`);
  }
  return outputFile;
}

/** It is beside `outputFile`, so that the finished file moves into place atomically. */
function createTemporaryDirectory(outputFile: string): string {
  const outputDirectory = dirname(outputFile);
  mkdirSync(outputDirectory, { recursive: true });
  const directory = mkdtempSync(join(outputDirectory, '.beatspan-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

function describeOutput(outputFile: string, requestedFile: string, plan: ExportPlan): string {
  const pageCount = plan.countPages();
  const pages = pageCount === null ? '' : `, pages: ${pageCount}`;
  const summary = `Wrote ${outputFile} (recordings: ${plan.recordings.length}${pages})`;
  return outputFile === requestedFile
    ? summary
    : `${summary} instead of ${requestedFile}: ${ZIP_RULE}`;
}

/** Runs the app's import and export services, and returns a line that describes the file. */
export async function writeReport(options: ReportOptions): Promise<string> {
  const { format, language, includePersonalDetails } = options;
  const request: ExportRequest = {
    scope: { kind: 'all' },
    format,
    language,
    privacy: { includePersonalDetails, includeNotes: false },
  };
  const dependencies = await importInput(options);
  await updateProfile(dependencies, options.personalDetails);
  const plan = await planExport(dependencies, request);
  if (!plan) throw new Error('the input holds no recording');

  const outputFile = resolveOutputFile(options.outputFile, plan);
  const exportDirectory = createDiskExportDirectory(createTemporaryDirectory(outputFile));
  const isPrinted = ['.pdf', '.zip'].includes(getExtension(outputFile));
  const browser = isPrinted ? await launchChromium() : null;
  try {
    const printer = browser ? createChromiumPrinter(browser) : htmlPrinter;
    const { file } = await exportRecordings({ ...dependencies, exportDirectory, printer }, request);
    renameSync(new URL(file.uri), outputFile);
  } finally {
    await browser?.close();
  }
  return describeOutput(outputFile, options.outputFile, plan);
}
