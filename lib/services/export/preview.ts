import { filterEcg } from '@/lib/ecg';
import { canFilterTrace } from '@/lib/reports/ecg/trace';
import { selectFeaturedBeats } from '@/lib/reports/trend/beats';
import { computeMeasureStatistics } from '@/lib/trends/statistics';
import { getTrendTimeRange } from '@/lib/trends/timeRange';
import type { Analysis, EcgSignal } from '@/types/analysis';
import type { ServiceDependencies } from '@/types/dependencies';
import type { TimeRange } from '@/types/recording';

import { type ExportPlan, planExport } from './planExport';
import { loadReportItem, requireRecordingDetail } from './reportItems';
import type { ExportRequest } from './types';

/** The waveforms on page 1. */
interface PageWaveforms {
  beats: Analysis[];
  filteredSignal: EcgSignal | null;
}

export interface ExportPreview extends ExportPlan, PageWaveforms {
  timeRange: TimeRange;
  pageCount: number | null;
}

async function loadTrendWaveforms(
  dependencies: ServiceDependencies,
  { recordings, filters }: ExportPlan,
): Promise<PageWaveforms> {
  const qtc = computeMeasureStatistics(recordings, 'QTc', filters);
  const details = await Promise.all(
    selectFeaturedBeats(recordings, qtc).map(({ recording }) =>
      requireRecordingDetail(dependencies, recording.id),
    ),
  );
  return { beats: details.map(({ analysis }) => analysis), filteredSignal: null };
}

async function loadEcgWaveforms(
  dependencies: ServiceDependencies,
  { recordings }: ExportPlan,
): Promise<PageWaveforms> {
  const item = await loadReportItem(dependencies, recordings[0].id);
  const { recording, analysis, samplesUv } = item;
  const { sampleRateHz } = recording;
  const beats = analysis.quality === 'unreadable' ? [] : [analysis];
  if (!samplesUv || !sampleRateHz || !canFilterTrace(item)) return { beats, filteredSignal: null };
  const filteredUv = filterEcg({ samplesUv, sampleRateHz });
  return { beats, filteredSignal: { samplesUv: filteredUv, sampleRateHz } };
}

const WAVEFORM_LOADERS = {
  trend: loadTrendWaveforms,
  ecg: loadEcgWaveforms,
  json: async (): Promise<PageWaveforms> => ({ beats: [], filteredSignal: null }),
};

/** Returns `null` when no recording matches `request`. */
export async function getExportPreview(
  dependencies: ServiceDependencies,
  request: ExportRequest,
): Promise<ExportPreview | null> {
  const plan = await planExport(dependencies, request);
  if (!plan) return null;
  const { recordings, filters, settings, format } = plan;
  return {
    ...plan,
    ...(await WAVEFORM_LOADERS[format](dependencies, plan)),
    timeRange: getTrendTimeRange(recordings, filters.dates, settings.createdAt),
    pageCount: plan.countPages(),
  };
}
