import type { EcgResult, UnreadableReason } from '@/types/analysis';

import { computeIntervals } from './intervals';

/** Raise this whenever a change can alter a result: stored recordings are then recomputed. */
export const ANALYSIS_VERSION = 1;

export function createUnreadableResult(reason: UnreadableReason): EcgResult {
  const markers = { pOn: null, pOff: null, qrsOn: null, qrsOff: null, tEnd: null };
  return {
    version: ANALYSIS_VERSION,
    quality: 'unreadable',
    unreadableReason: reason,
    rPeaksIdx: [],
    beatIncluded: [],
    rrMs: [],
    medianRrMs: null,
    hrBpm: null,
    templateUv: [],
    templateStartMs: 0,
    templateSampleRateHz: 250,
    markers,
    missingWaveReasons: { p: 'noQrs', qrs: 'notFound', t: 'noQrs' },
    ...computeIntervals(markers),
    hrv: null,
  };
}
