import type { EcgResult, EcgSignal, UnreadableReason } from '@/types/analysis';

import { buildBeatSeries, computeMedianRrMs } from './beatSeries';
import { delineateTemplate } from './delineation/delineateTemplate';
import { applyBandPass } from './filter';
import { fillGaps } from './gaps';
import { computeHrv } from './hrv';
import { computeIntervals } from './intervals';
import { detectQrsComplexes } from './qrsDetection';
import { hasEnoughBeats, rateQuality } from './quality';
import { ANALYSIS_RATE_HZ, resampleEcg } from './resample';
import { ANALYSIS_VERSION, createUnreadableResult } from './result';
import { locateRPeaks } from './rPeaks';
import { buildTemplate } from './template';

const MIN_SAMPLE_RATE_HZ = 100;
const MAX_SAMPLE_RATE_HZ = 2000;
const MAX_DURATION_S = 600;
const MS_PER_MINUTE = 60_000;

function findExceededLimit({ samplesUv, sampleRateHz }: EcgSignal): UnreadableReason | null {
  const isRateSupported = sampleRateHz >= MIN_SAMPLE_RATE_HZ && sampleRateHz <= MAX_SAMPLE_RATE_HZ;
  if (!isRateSupported) return 'sampleRateOutOfRange';
  return samplesUv.length > Math.ceil(MAX_DURATION_S * sampleRateHz) ? 'tooLong' : null;
}

/** Measures one single-lead recording. It never throws, and the result holds no NaN. */
export function analyzeEcg(rawSignal: EcgSignal): EcgResult {
  const exceededLimit = findExceededLimit(rawSignal);
  if (exceededLimit) return createUnreadableResult(exceededLimit);

  const { signal, gaps } = fillGaps(rawSignal);
  const filteredUv = applyBandPass(resampleEcg(signal), ANALYSIS_RATE_HZ);
  const peaks = locateRPeaks(filteredUv, detectQrsComplexes(filteredUv));
  const beats = buildBeatSeries(peaks, gaps, signal.sampleRateHz);
  const medianRrMs = computeMedianRrMs(beats.rrMs);
  if (medianRrMs === null || !hasEnoughBeats(peaks)) return createUnreadableResult('tooFewBeats');

  const template = buildTemplate(filteredUv, peaks, beats, medianRrMs);
  if (!template) return createUnreadableResult('tooFewBeats');
  const delineation = delineateTemplate(template, medianRrMs);

  return {
    version: ANALYSIS_VERSION,
    quality: rateQuality(beats),
    unreadableReason: null,
    ...beats,
    medianRrMs,
    hrBpm: MS_PER_MINUTE / medianRrMs,
    ...delineation,
    ...computeIntervals(delineation.markers),
    hrv: computeHrv(beats, signal.sampleRateHz, signal.samplesUv.length),
  };
}
