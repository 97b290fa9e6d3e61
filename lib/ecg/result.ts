import type { EcgResult, UnreadableReason } from '@/types/analysis';

import { createEmptyDelineation } from './delineation/delineateTemplate';
import { computeIntervals } from './intervals';

/** Raise this whenever a change can alter a result: stored recordings are then recomputed. */
export const ANALYSIS_VERSION = 2;

export function createUnreadableResult(reason: UnreadableReason): EcgResult {
  const delineation = createEmptyDelineation([]);
  return {
    version: ANALYSIS_VERSION,
    quality: 'unreadable',
    unreadableReason: reason,
    rPeaksIdx: [],
    beatIncluded: [],
    rrMs: [],
    medianRrMs: null,
    hrBpm: null,
    ...delineation,
    ...computeIntervals(delineation.markers),
    hrv: null,
  };
}
