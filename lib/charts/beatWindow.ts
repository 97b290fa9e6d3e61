import type { MedianBeat } from '@/types/analysis';

import type { BeatWindow } from './medianBeat';

export type TimedBeat = MedianBeat & { medianRrMs: number | null };

/** The cardiac cycle around the R peak, as shares of RR, and its length at slow rates. */
export const CYCLE_RATIO_BEFORE_R = 0.35;
export const CYCLE_RATIO_AFTER_R = 0.65;
const MAX_CYCLE_MS = 950;
const MARKER_MARGIN_MS = 50;

/** Leaves out the neighbouring beats that the template holds at fast rates, but never a marker. */
export function getVisibleWindow({ markers, medianRrMs }: TimedBeat): BeatWindow {
  const cycleMs = Math.min(medianRrMs ?? MAX_CYCLE_MS, MAX_CYCLE_MS);
  return {
    fromMs: Math.min(-CYCLE_RATIO_BEFORE_R * cycleMs, (markers.pOn ?? 0) - MARKER_MARGIN_MS),
    toMs: Math.max(CYCLE_RATIO_AFTER_R * cycleMs, (markers.tEnd ?? 0) + MARKER_MARGIN_MS),
  };
}
