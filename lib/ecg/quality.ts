import type { BeatSeries, Quality } from '@/types/analysis';

import type { RPeak } from './rPeaks';

const MIN_BEAT_COUNT = 8;
/** Peaks that share no shape are artefacts, however many there are. */
const MIN_DOMINANT_SHAPE_FRACTION = 0.25;
const MAX_EXCLUDED_FRACTION = 0.3;

export function hasEnoughBeats(peaks: RPeak[]): boolean {
  const dominantCount = peaks.filter((peak) => peak.hasDominantShape).length;
  return (
    peaks.length >= MIN_BEAT_COUNT && dominantCount / peaks.length >= MIN_DOMINANT_SHAPE_FRACTION
  );
}

/** Rates a readable recording by the share of its beats that were excluded. */
export function rateQuality({ beatIncluded }: BeatSeries): Quality {
  const excludedCount = beatIncluded.filter((isIncluded) => !isIncluded).length;
  return excludedCount / beatIncluded.length > MAX_EXCLUDED_FRACTION ? 'noisy' : 'good';
}
