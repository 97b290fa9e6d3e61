import { pairs } from 'd3-array';

import type { BeatSeries } from '@/types/analysis';

import type { Gap } from './gaps';
import { computeMedian } from './median';
import type { RPeak } from './rPeaks';

export const MAX_RR_DEVIATION = 0.2;
/** A gap this short cannot hide a QRS complex, so the RR interval across it is still known. */
const MAX_BRIDGED_GAP_MS = 20;

/** Returns `null` when every interval spans a gap. */
export function computeMedianRrMs(rrMs: BeatSeries['rrMs']): number | null {
  const knownRrMs = rrMs.filter((intervalMs) => intervalMs !== null);
  return knownRrMs.length === 0 ? null : computeMedian(knownRrMs);
}

/** Returns per beat how far its preceding RR is from the median, as a signed fraction; 0 if unknown. */
function listRrDeviations(rrMs: BeatSeries['rrMs']): number[] {
  const medianRrMs = computeMedianRrMs(rrMs);
  return [null, ...rrMs].map((intervalMs) =>
    intervalMs === null || medianRrMs === null ? 0 : (intervalMs - medianRrMs) / medianRrMs,
  );
}

/**
 * Measures the RR intervals to 0.1 ms. A beat is included when it has the dominant shape and its
 * preceding RR is within 20% of the median.
 */
export function buildBeatSeries(peaks: RPeak[], gaps: Gap[], sampleRateHz: number): BeatSeries {
  const longGaps = gaps.filter(({ startMs, endMs }) => endMs - startMs > MAX_BRIDGED_GAP_MS);
  const rrMs = pairs(peaks, (peak, nextPeak) =>
    longGaps.some(({ startMs, endMs }) => startMs < nextPeak.timeMs && endMs > peak.timeMs)
      ? null
      : Math.round(10 * (nextPeak.timeMs - peak.timeMs)) / 10,
  );
  const deviations = listRrDeviations(rrMs);
  return {
    rPeaksIdx: peaks.map(({ timeMs }) => Math.round((timeMs * sampleRateHz) / 1000)),
    beatIncluded: peaks.map(
      (peak, index) => peak.hasDominantShape && Math.abs(deviations[index]) <= MAX_RR_DEVIATION,
    ),
    rrMs,
  };
}

/**
 * Returns `rrMs` with `null` for each interval that is not normal-to-normal. The beat that ends a
 * pause is excluded for its timing, but it is a sinus beat, so the interval that it starts counts.
 */
export function listNnIntervalsMs({ rrMs, beatIncluded }: BeatSeries): (number | null)[] {
  const deviations = listRrDeviations(rrMs);
  return rrMs.map((intervalMs, index) => {
    const startsAtSinusBeat = beatIncluded[index] || deviations[index] > MAX_RR_DEVIATION;
    return startsAtSinusBeat && beatIncluded[index + 1] ? intervalMs : null;
  });
}
