import { create } from 'zustand';

import type { ImportProgress, ImportResult } from '@/lib/services/import/importRecordings';

interface ImportStatus {
  /** `null` unless a running import has found new recordings. */
  progress: ImportProgress | null;
  /** The result of the last finished import, or `null` if nothing in it failed. */
  failure: ImportResult | null;
  /** False from launch until the first import has ended. */
  hasImportEnded: boolean;
}

export const useImportStatus = create<ImportStatus>(() => ({
  progress: null,
  failure: null,
  hasImportEnded: false,
}));
