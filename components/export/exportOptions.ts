import { DEFAULT_PRIVACY_OPTIONS } from '@/lib/reports/privacy';
import type { ExportRequest, ExportScope } from '@/lib/services/export/types';
import { useRecordingFilters } from '@/lib/stores/recordingFilters';
import { hasActiveFilters, NO_FILTERS, PERIODS } from '@/lib/trends/periods';
import type { RecordingFilters } from '@/types/recording';

export type ExportParams = Partial<Record<'recordingId' | 'period' | 'from', string>>;

/** The form's state. It keeps the choices of the scopes that are not selected. */
export interface ExportOptions extends Omit<ExportRequest, 'scope'> {
  scopeKind: ExportScope['kind'];
  recordingId: string;
  filters: RecordingFilters;
}

export interface OptionsSectionProps {
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
}

function getInitialFilters({ from, period }: ExportParams): RecordingFilters {
  if (from === 'recordings') return useRecordingFilters.getState();
  return { ...NO_FILTERS, dates: PERIODS.find((candidate) => candidate === period) ?? 'all' };
}

/** Personal details and notes start off each time. */
export function createInitialOptions(
  params: ExportParams,
  latestRecordingId: string,
  language: string,
): ExportOptions {
  const filters = getInitialFilters(params);
  const shared = { filters, language, privacy: DEFAULT_PRIVACY_OPTIONS };
  if (params.recordingId) {
    return { ...shared, scopeKind: 'single', recordingId: params.recordingId, format: 'ecg' };
  }
  const scopeKind = hasActiveFilters(filters) ? 'filtered' : 'all';
  return { ...shared, scopeKind, recordingId: latestRecordingId, format: 'trend' };
}

export function createRequest({
  scopeKind,
  recordingId,
  filters,
  ...rest
}: ExportOptions): ExportRequest {
  const scopes: Record<ExportScope['kind'], ExportScope> = {
    single: { kind: 'single', recordingId },
    filtered: { kind: 'filtered', filters },
    all: { kind: 'all' },
  };
  return { ...rest, scope: scopes[scopeKind] };
}
