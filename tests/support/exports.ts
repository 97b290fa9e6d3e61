import { range } from 'd3-array';

import { PERSON } from '@/dev/scenarios/seed';
import { DEFAULT_PRIVACY_OPTIONS } from '@/lib/reports/privacy';
import type { ExportRequest } from '@/lib/services/export/types';
import { updateProfile } from '@/lib/services/profile';
import type { ExportedFile } from '@/types/files';

import {
  createDatedEcg,
  createEcgFixture,
  createImportedHistory,
  type TestDependencies,
} from './dependencies';

/** Returns an install with a profile and one recording a day. The ids are newest first. */
export async function createDailyHistory(
  count: number,
  options?: Parameters<typeof createEcgFixture>[0],
) {
  const history = await createImportedHistory(
    range(count).map((daysAgo) => createDatedEcg(daysAgo, options)),
  );
  await updateProfile(history.dependencies, PERSON);
  // Base64 font data could contain any short text that a test expects to be absent.
  history.dependencies.loadReportFonts = async () => ({ regular: '', semiBold: '', bold: '' });
  return history;
}

export function createExportRequest(overrides: Partial<ExportRequest> = {}): ExportRequest {
  return {
    scope: { kind: 'all' },
    format: 'json',
    privacy: DEFAULT_PRIVACY_OPTIONS,
    language: 'en',
    ...overrides,
  };
}

/** A PDF from the stand-in printer holds its HTML. */
export function readExportedText({ exportDirectory }: TestDependencies, { uri }: ExportedFile) {
  return Buffer.from(exportDirectory.readFile(uri)).toString();
}
