import type { Recording } from '@/types/recording';

import { getPageSize } from './paper';
import type {
  EcgReportItem,
  RenderedReport,
  ReportContext,
  ReportSettings,
  TrendReportInput,
  TrendSelection,
} from './types';

export type {
  EcgReportItem,
  RenderedReport,
  ReportContext,
  ReportSettings,
  TrendReportInput,
  TrendSelection,
};

/** Returns the ids of the recordings whose analysis `renderTrendReport` needs. */
export function getTrendDetailIds({ recordings }: TrendSelection): string[] {
  return recordings.filter(({ edited }) => edited).map(({ id }) => id);
}

export function countTrendReportPages(
  _selection: TrendSelection,
  _settings: ReportSettings,
): number {
  return 1;
}

export function renderTrendReport(input: TrendReportInput, context: ReportContext): RenderedReport {
  const pageSize = getPageSize(context.paper, 'portrait');
  return { html: `<!DOCTYPE html><p>${input.recordings.length}</p>`, pageCount: 1, pageSize };
}

export function countEcgReportPages(_recording: Recording, _settings: ReportSettings): number {
  return 1;
}

export function renderEcgReport(
  items: readonly EcgReportItem[],
  context: ReportContext,
): RenderedReport {
  const pageSize = getPageSize(context.paper, 'landscape');
  return { html: `<!DOCTYPE html><p>${items.length}</p>`, pageCount: 1, pageSize };
}
