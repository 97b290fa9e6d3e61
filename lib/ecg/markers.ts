import type { MarkerName, MedianBeat } from '@/types/analysis';

/** In the order in which they occur in a beat. */
export const MARKER_NAMES: readonly MarkerName[] = ['pOn', 'pOff', 'qrsOn', 'qrsOff', 'tEnd'];

const MIN_MARKER_DISTANCE_MS = 1;

export type EditableBeat = MedianBeat & { medianRrMs: number | null };

interface MarkerLimits {
  minMs: number;
  maxMs: number;
}

/**
 * Returns the inclusive integer range in which `markerName` keeps the markers in order, inside the
 * template, and T end before the next expected P onset (the next QRS onset when there is no P).
 */
export function getMarkerLimitsMs(markerName: MarkerName, beat: EditableBeat): MarkerLimits {
  const { markers, medianRrMs, templateStartMs, templateSampleRateHz, templateUv } = beat;
  const markerIndex = MARKER_NAMES.indexOf(markerName);
  const timesMs = MARKER_NAMES.map((name) => markers[name]);
  const earlierTimesMs = timesMs.slice(0, markerIndex).filter((timeMs) => timeMs !== null);
  const laterTimesMs = timesMs.slice(markerIndex + 1).filter((timeMs) => timeMs !== null);

  if (medianRrMs !== null) {
    const isFirstMarker = earlierTimesMs.length === 0;
    if (markerName === 'tEnd') {
      if (!isFirstMarker) laterTimesMs.push(Math.ceil(earlierTimesMs[0] + medianRrMs));
    } else if (isFirstMarker && markers.tEnd !== null) {
      earlierTimesMs.push(Math.floor(markers.tEnd - medianRrMs));
    }
  }

  const templateEndMs = templateStartMs + ((templateUv.length - 1) * 1000) / templateSampleRateHz;
  return {
    minMs: Math.max(
      Math.ceil(templateStartMs),
      ...earlierTimesMs.map((timeMs) => timeMs + MIN_MARKER_DISTANCE_MS),
    ),
    maxMs: Math.min(
      Math.floor(templateEndMs),
      ...laterTimesMs.map((timeMs) => timeMs - MIN_MARKER_DISTANCE_MS),
    ),
  };
}

/** A wave has both of its markers or neither, P and T need the QRS, and each is within its limits. */
export function areMarkersValid(beat: EditableBeat): boolean {
  const { pOn, pOff, qrsOn, qrsOff, tEnd } = beat.markers;
  if ((pOn === null) !== (pOff === null) || (qrsOn === null) !== (qrsOff === null)) return false;
  if (qrsOn === null && (pOn !== null || tEnd !== null)) return false;

  return MARKER_NAMES.every((markerName) => {
    const timeMs = beat.markers[markerName];
    if (timeMs === null) return true;
    const { minMs, maxMs } = getMarkerLimitsMs(markerName, beat);
    return Number.isInteger(timeMs) && timeMs >= minMs && timeMs <= maxMs;
  });
}
