import type { ReportSettings } from '@/lib/reports';
import type { PrivacyOptions } from '@/lib/reports/privacy';
import type { ServiceDependencies } from '@/types/dependencies';
import type { FileWriter } from '@/types/files';
import type { RecordingFilters, RecordingSummary } from '@/types/recording';

export const EXPORT_FORMATS = ['trend', 'ecg', 'json'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

type FileType = 'pdf' | 'json' | 'zip';

export type ExportScope =
  | { kind: 'single'; recordingId: string }
  | { kind: 'filtered'; filters: RecordingFilters }
  | { kind: 'all' };

export interface ExportRequest {
  scope: ExportScope;
  format: ExportFormat;
  privacy: PrivacyOptions;
  /** A code from `LANGUAGES`. It can differ from the app's language. */
  language: string;
}

export interface ExportSelection {
  /** At least one, oldest first. */
  recordings: RecordingSummary[];
  filters: RecordingFilters;
  settings: ReportSettings;
}

/** What a format needs while it writes its file. */
export interface ExportJob {
  dependencies: ServiceDependencies;
  writer: FileWriter;
  /** Reports `completedRatio` (0 to 1), yields to the UI, and rejects after a cancellation. */
  reportProgress(completedRatio: number): Promise<void>;
}

export interface WriteResult {
  /** Recordings that were exported without samples, because theirs could not be decrypted. */
  damagedCount: number;
}

/** The file that a format will write for one selection. */
export interface FilePlan {
  fileType: FileType;
  /** Returns `null` for a format without pages. It can lay out the whole report. */
  countPages(): number | null;
  writeFile(job: ExportJob): Promise<WriteResult>;
}
