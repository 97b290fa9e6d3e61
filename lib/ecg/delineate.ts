import { greatest, range } from 'd3-array';

import type { Markers } from '@/types/analysis';

/** Places the markers where the slope of the 250 Hz template falls below a share of each flank's. */
export function delineate(templateUv: number[], startMs: number, rrMs: number): Markers {
  const getUv = (timeMs: number): number => templateUv[Math.round((timeMs - startMs) / 4)] ?? 0;
  function findEdge(
    fromMs: number,
    toMs: number,
    stepMs: number,
    spanMs: number,
    share: number,
  ): number | null {
    const getSlope = (timeMs: number): number =>
      Math.abs(getUv(timeMs + spanMs) - getUv(timeMs)) +
      Math.abs(getUv(timeMs) - getUv(timeMs - spanMs));
    const timesMs = range(fromMs, toMs, 4);
    const peakSlope = getSlope(greatest(timesMs, getSlope) ?? fromMs);
    const steepTimesMs = timesMs.filter((timeMs) => getSlope(timeMs) > share * peakSlope);
    return peakSlope < 2 * spanMs + 4
      ? null
      : (steepTimesMs[stepMs < 0 ? 0 : steepTimesMs.length - 1] ?? null);
  }
  const qrsOn = findEdge(-72, 0, -4, 4, 0.06) ?? -40;
  const qrsOff = findEdge(4, 100, 4, 4, 0.06) ?? 40;
  const pOn = findEdge(qrsOn - 4 * Math.round(Math.min(60, rrMs / 14)), qrsOn - 24, -4, 8, 0.4);
  const pOff = pOn === null ? null : findEdge(pOn + 4, qrsOn - 24, 4, 8, 0.4);
  const tEnd = findEdge(qrsOff + 60, Math.min(700, rrMs + (pOn ?? qrsOn) - 30), 4, 12, 0.22);
  return { pOn: pOff === null ? null : pOn, pOff, qrsOn, qrsOff, tEnd };
}
