import { strFromU8, unzipSync } from 'fflate';

import { createDailyHistory, createExportRequest } from '@/tests/support/exports';

import { exportRecordings } from './exportRecordings';

async function exportEcgBatch(count: number, durationS: number) {
  const { dependencies } = await createDailyHistory(count, { durationS, sampleRateHz: 250 });
  const { file } = await exportRecordings(dependencies, createExportRequest({ format: 'ecg' }));
  return { file, bytes: dependencies.exportDirectory.readFile(file.uri) };
}

function countPages(bytes: Uint8Array) {
  return strFromU8(bytes).match(/Page \d+ of/g)?.length;
}

test('50 pages are one PDF', async () => {
  const { file, bytes } = await exportEcgBatch(50, 10);

  expect(file.mimeType).toBe('application/pdf');
  expect(countPages(bytes)).toBe(50);
});

test('51 pages are a ZIP of PDFs that are named by their dates', async () => {
  const { file, bytes } = await exportEcgBatch(51, 10);

  expect(file).toMatchObject({
    fileName: 'Beatspan_ECG_2026-11-19_2027-01-08.zip',
    mimeType: 'application/zip',
  });
  expect(Object.keys(unzipSync(bytes))).toEqual([
    '1_Beatspan_ECG_2026-11-19_2027-01-07.pdf',
    '2_Beatspan_ECG_2027-01-08_1000.pdf',
  ]);
});

test('the three pages of a 90 s recording stay in one PDF', async () => {
  const { bytes } = await exportEcgBatch(17, 90);

  expect(Object.values(unzipSync(bytes)).map(countPages)).toEqual([48, 3]);
});
