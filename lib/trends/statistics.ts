import { sort } from 'd3-array';

import { computeMedian } from '@/lib/ecg/median';
import type { MeasureKey } from '@/types/measures';
import type { RecordingFilters, RecordingSummary } from '@/types/recording';

import { getReadings, isGoodReading, type Reading } from './readings';

const BASELINE_READING_COUNT = 3;

type StatisticsFilters = Pick<RecordingFilters, 'outOfRangeOnly'>;

export interface MeasureStatistics {
  /** Every value of the period, oldest first. Its length is the "of" in "2 of 27". */
  readings: Reading[];
  /** `latest`, `lowest` and `highest` may be noisy, so that an extreme is never hidden. */
  latest: Reading | null;
  lowest: Reading | null;
  highest: Reading | null;
  /** The median of the first three good readings. It needs a fourth to be compared with. */
  baseline: Reading | null;
  /** `latest` minus `baseline`. */
  change: number | null;
  /** The rounded median of the good readings. */
  median: number | null;
  aboveCount: number;
  belowCount: number;
}

function findBaseline(goodReadings: Reading[]): Reading | null {
  if (goodReadings.length <= BASELINE_READING_COUNT) return null;
  const [, middle] = sort(goodReadings.slice(0, BASELINE_READING_COUNT), ({ value }) => value);
  return middle;
}

/** Among equal values, a good reading wins over a noisy one, and then the newer one wins. */
function winsTie(newer: Reading, older: Reading): boolean {
  return isGoodReading(newer) || !isGoodReading(older);
}

/** `readings` is oldest first. */
export function findExtremes(readings: Reading[]): Pick<MeasureStatistics, 'lowest' | 'highest'> {
  if (readings.length === 0) return { lowest: null, highest: null };
  let lowest = readings[0];
  let highest = readings[0];
  for (const reading of readings) {
    const { value } = reading;
    if (value < lowest.value || (value === lowest.value && winsTie(reading, lowest))) {
      lowest = reading;
    }
    if (value > highest.value || (value === highest.value && winsTie(reading, highest))) {
      highest = reading;
    }
  }
  return { lowest, highest };
}

/** With `outOfRangeOnly` the first readings are a biased sample, so there is no baseline. */
export function summarizeReadings(
  readings: Reading[],
  { outOfRangeOnly }: StatisticsFilters,
): MeasureStatistics {
  const goodReadings = readings.filter(isGoodReading);
  const latest = readings.at(-1) ?? null;
  const baseline = outOfRangeOnly ? null : findBaseline(goodReadings);
  const goodValues = goodReadings.map(({ value }) => value);
  return {
    readings,
    latest,
    ...findExtremes(readings),
    baseline,
    change: latest && baseline ? latest.value - baseline.value : null,
    median: goodValues.length > 0 ? Math.round(computeMedian(goodValues)) : null,
    aboveCount: readings.filter(({ rangeSide }) => rangeSide === 'above').length,
    belowCount: readings.filter(({ rangeSide }) => rangeSide === 'below').length,
  };
}

/** Summarizes the measure `key` over `recordings`, which may be in any order. */
export function computeMeasureStatistics(
  recordings: readonly RecordingSummary[],
  key: MeasureKey,
  filters: StatisticsFilters = { outOfRangeOnly: false },
): MeasureStatistics {
  return summarizeReadings(getReadings(recordings, key), filters);
}

interface MainStatistic {
  statistic: 'median' | 'latest' | 'latestNoisy';
  value: number | null;
}

/** The median leaves noisy readings out, so a period with only those shows its latest instead. */
export function selectMainStatistic({
  readings,
  median,
  latest,
}: MeasureStatistics): MainStatistic {
  if (latest && median === null) return { statistic: 'latestNoisy', value: latest.value };
  return { statistic: readings.length === 1 ? 'latest' : 'median', value: median };
}
