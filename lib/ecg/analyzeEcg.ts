import { range, sum } from 'd3-array';

import type { EcgResult, EcgSignal } from '@/types/analysis';

import { delineate } from './delineate';
import { filterEcg } from './filter';
import { computeHrv } from './hrv';
import { computeIntervals } from './intervals';
import { ANALYSIS_VERSION, createUnreadableResult } from './result';
import { detectRPeaks } from './rPeaks';
import { computeMedian } from './statistics';

const TEMPLATE_START_MS = -440;
const TEMPLATE_END_MS = 760;

/** Measures one single-lead recording. It never throws, and the result holds no NaN. */
export function analyzeEcg(signal: EcgSignal): EcgResult {
  const { samplesUv, sampleRateHz } = signal;
  const durationS = samplesUv.length / sampleRateHz;
  if (!(sampleRateHz >= 100 && sampleRateHz <= 2000))
    return createUnreadableResult('sampleRateOutOfRange');
  if (durationS > 600) return createUnreadableResult('tooLong');

  const filteredUv = filterEcg(signal).map((value) => value || 0);
  const rPeaksIdx = detectRPeaks(filteredUv, sampleRateHz);
  const rrMs = rPeaksIdx
    .slice(1)
    .map((peak, index) =>
      samplesUv.subarray(rPeaksIdx[index], peak).includes(NaN)
        ? null
        : ((peak - rPeaksIdx[index]) * 1000) / sampleRateHz,
    );
  const medianRrMs = computeMedian(rrMs.filter((intervalMs) => intervalMs !== null));
  const getUv = (peak: number, timeMs: number): number =>
    filteredUv[peak + Math.round((timeMs * sampleRateHz) / 1000)] ?? 0;
  const polarityAgreement = Math.abs(sum(rPeaksIdx, (peak) => Math.sign(filteredUv[peak])));
  if (!medianRrMs || polarityAgreement < Math.max(8, rPeaksIdx.length / 3))
    return createUnreadableResult('tooFewBeats');

  const beatIncluded = rPeaksIdx.map(
    (_, index) => Math.abs((rrMs[index - 1] ?? medianRrMs) / medianRrMs - 1) <= 0.2,
  );
  const medianUv = range(TEMPLATE_START_MS, TEMPLATE_END_MS + 1, 4).map((timeMs) =>
    computeMedian(rPeaksIdx.map((peak) => getUv(peak, timeMs))),
  );
  const templateUv = medianUv.map((value) => Math.round(value - medianUv[94]));
  const markers = delineate(templateUv, TEMPLATE_START_MS, medianRrMs);
  const beats = { rPeaksIdx, beatIncluded, rrMs };
  return {
    version: ANALYSIS_VERSION,
    quality: sum(beatIncluded, Number) < 0.7 * rPeaksIdx.length ? 'noisy' : 'good',
    unreadableReason: null,
    ...beats,
    medianRrMs,
    hrBpm: 60000 / medianRrMs,
    templateUv,
    templateStartMs: TEMPLATE_START_MS,
    templateSampleRateHz: 250,
    markers,
    missingWaveReasons: {
      p: markers.pOn === null ? 'notFound' : null,
      qrs: null,
      t: markers.tEnd === null ? 'flat' : null,
    },
    ...computeIntervals(markers),
    hrv: computeHrv(beats, sampleRateHz, durationS),
  };
}
