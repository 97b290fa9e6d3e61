import { createLocalizer } from '@/lib/i18n/localizer';
import { DEFAULT_THRESHOLDS } from '@/lib/measures/thresholds';
import {
  getTrendDetailIds,
  renderEcgReport,
  renderTrendReport,
  type ReportContext,
} from '@/lib/reports';
import { NO_FILTERS } from '@/lib/trends/periods';
import type { RecordingFilters } from '@/types/recording';

import { NOW, type TestRecording } from './recordings';

export type ReportOptions = Partial<ReportContext> & { filters?: Partial<RecordingFilters> };

export function createReportContext(options: ReportOptions = {}): ReportContext {
  return {
    localizer: createLocalizer('en', { regionCode: 'GB', uses24HourClock: true }),
    paper: 'a4',
    fonts: { regular: '', semiBold: '', bold: '' },
    timeZone: 'Europe/Berlin',
    createdAt: NOW,
    thresholds: DEFAULT_THRESHOLDS,
    qtcFormula: 'fridericia',
    personalDetails: { name: 'Maria Keller', dateOfBirth: '1971-03-14', sex: 'female' },
    privacy: { includePersonalDetails: false, includeNotes: true },
    ...options,
  };
}

/** Hands in only the details that `getTrendDetailIds` asks for, as the export service does. */
export function renderTrend(recordings: TestRecording[], options: ReportOptions = {}) {
  const selection = {
    recordings: recordings.map(({ summary }) => summary),
    filters: { ...NO_FILTERS, ...options.filters },
  };
  const analyses = new Map(recordings.map(({ analysis }) => [analysis.recordingId, analysis]));
  const details = new Map(getTrendDetailIds(selection).map((id) => [id, analyses.get(id)!]));
  return renderTrendReport({ ...selection, details }, createReportContext(options));
}

export function renderEcg(recordings: TestRecording[], options: ReportOptions = {}) {
  const items = recordings.map((item) => ({ ...item, samplesUv: item.generateSamples() }));
  return renderEcgReport(items, createReportContext(options));
}

/** Returns the text of a report's HTML with single spaces between its blocks. Entities stay. */
export function getReportText({ html }: { html: string }): string {
  return html
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<\/?(b|bdi|span|sup)\b[^>]*>/g, '')
    .replace(/(<[^>]*>|\s)+/g, ' ');
}
