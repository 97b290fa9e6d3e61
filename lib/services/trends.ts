import { NO_FILTERS, PERIODS } from '@/lib/trends/periods';
import { getTrendTimeRange } from '@/lib/trends/timeRange';
import type { QtcFormula } from '@/types/analysis';
import type { ServiceDependencies } from '@/types/dependencies';
import type { Thresholds } from '@/types/measures';
import type { Period, RecordingSummary, TimeRange } from '@/types/recording';

import { getProfile } from './profile';
import { countRecordings, listRecordingSummaries } from './recordingQueries';
import { getThresholds } from './thresholds';

export interface Trend {
  /** Oldest first. */
  recordings: RecordingSummary[];
  timeRange: TimeRange;
  thresholds: Thresholds;
  qtcFormula: QtcFormula;
  /** The shortest period that holds a recording, or `null` when there is none at all. */
  shortestPeriod: Period | null;
}

async function findShortestPeriod(dependencies: ServiceDependencies): Promise<Period | null> {
  for (const dates of PERIODS) {
    if ((await countRecordings(dependencies, { ...NO_FILTERS, dates })) > 0) return dates;
  }
  return null;
}

/** Reads no samples and no template. */
export async function getTrend(dependencies: ServiceDependencies, period: Period): Promise<Trend> {
  const recordings = await listRecordingSummaries(dependencies, { ...NO_FILTERS, dates: period });
  return {
    recordings,
    timeRange: getTrendTimeRange(recordings, period, dependencies.getNow()),
    thresholds: await getThresholds(dependencies),
    qtcFormula: (await getProfile(dependencies)).qtcFormula,
    shortestPeriod: await findShortestPeriod(dependencies),
  };
}
