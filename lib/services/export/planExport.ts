import type { ReportSettings } from '@/lib/reports';
import { getPaperForRegion } from '@/lib/reports/paper';
import { NO_FILTERS } from '@/lib/trends/periods';
import type { ServiceDependencies } from '@/types/dependencies';

import { createDeviceLocalizer } from '../preferences';
import { getProfile } from '../profile';
import { listRecordingSummaries } from '../recordingQueries';
import { getThresholds } from '../thresholds';
import { planEcgPdf } from './ecgPdf';
import { createBaseName } from './fileName';
import { planJson } from './json';
import { planTrendPdf } from './trendPdf';
import type { ExportFormat, ExportRequest, ExportSelection, FilePlan } from './types';

export interface ExportPlan extends ExportSelection, FilePlan {
  format: ExportFormat;
  fileName: string;
}

const FORMAT_PLANNERS = { trend: planTrendPdf, ecg: planEcgPdf, json: planJson };

async function loadReportSettings(
  dependencies: ServiceDependencies,
  { language, privacy }: ExportRequest,
): Promise<ReportSettings> {
  const { regionCode, timeZone } = dependencies.getDeviceLocale();
  const { qtcFormula, ...personalDetails } = await getProfile(dependencies);
  return {
    localizer: createDeviceLocalizer(dependencies, language),
    paper: getPaperForRegion(regionCode),
    timeZone,
    createdAt: dependencies.getNow(),
    thresholds: await getThresholds(dependencies),
    qtcFormula,
    personalDetails,
    privacy,
  };
}

/** Describes the file that `request` gives, or returns `null` when no recording matches. */
export async function planExport(
  dependencies: ServiceDependencies,
  request: ExportRequest,
): Promise<ExportPlan | null> {
  const { scope, format } = request;
  const filters = scope.kind === 'filtered' ? scope.filters : NO_FILTERS;
  const recordingId = scope.kind === 'single' ? scope.recordingId : undefined;
  const recordings = await listRecordingSummaries(dependencies, { ...filters, recordingId });
  if (recordings.length === 0) return null;

  const settings = await loadReportSettings(dependencies, request);
  const selection = { recordings, filters, settings };
  const filePlan = await FORMAT_PLANNERS[format](selection, dependencies);
  const fileName = `${createBaseName(format, recordings, settings)}.${filePlan.fileType}`;
  return { ...selection, ...filePlan, format, fileName };
}
