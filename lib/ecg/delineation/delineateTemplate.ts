import type { MedianBeat, MissingWaveReasons } from '@/types/analysis';

import { computeMedian } from '../median';
import { ANALYSIS_RATE_HZ, SAMPLE_PERIOD_MS, toSampleCount } from '../resample';
import { R_PEAK_INDEX, TEMPLATE_START_MS, type Template } from '../template';
import { findPWave, type PWave } from './pWave';
import { findQrsBounds, measurePrLevelUv } from './qrsComplex';
import { findTEnd, type TEnd } from './tWave';
import type { WaveBounds } from './waveform';

export interface Delineation extends MedianBeat {
  missingWaveReasons: MissingWaveReasons;
}

/** Bounds the search for P when there is no T end. It never becomes a marker. */
const ASSUMED_QT_RR_RATIO = 0.55;
/** A T wave that ends nearer than this to the next QRS complex can hide a P wave. */
const P_ON_T_DISTANCE = toSampleCount(200);

function toMarkerMs(templateIndex: number): number {
  // Adding 0 turns -0 into 0, so that a marker survives a JSON round trip unchanged.
  return Math.round((templateIndex - R_PEAK_INDEX) * SAMPLE_PERIOD_MS) + 0;
}

function toStoredTemplateUv(medianUv: Float64Array, baselineUv: number): number[] {
  return Array.from(new Int32Array(medianUv.map((valueUv) => Math.round(valueUv - baselineUv))));
}

/** Returns a median beat in which no QRS complex, and so no other wave, was found. */
export function createEmptyDelineation(templateUv: number[]): Delineation {
  return {
    templateUv,
    templateStartMs: TEMPLATE_START_MS,
    templateSampleRateHz: ANALYSIS_RATE_HZ,
    markers: { pOn: null, pOff: null, qrsOn: null, qrsOff: null, tEnd: null },
    missingWaveReasons: { p: 'noQrs', qrs: 'notFound', t: 'noQrs' },
  };
}

/** Where T and the next P have merged, neither has a boundary that can be trusted. */
function findTAndP(
  template: Template,
  qrs: WaveBounds,
  rrLength: number,
): { tEnd: TEnd; pWave: PWave } {
  const tEnd = findTEnd(template, qrs, rrLength);
  if (tEnd === 'overlapsNextBeat') return { tEnd, pWave: 'notFound' };
  if (typeof tEnd !== 'number') {
    const assumedTEndIndex = qrs.onsetIndex + ASSUMED_QT_RR_RATIO * rrLength;
    return { tEnd, pWave: findPWave(template, qrs, assumedTEndIndex - rrLength) };
  }

  const pWave = findPWave(template, qrs, tEnd - rrLength);
  const isPHidden = pWave === 'notFound' && qrs.onsetIndex + rrLength - tEnd < P_ON_T_DISTANCE;
  return { tEnd: isPHidden ? 'overlapsNextBeat' : tEnd, pWave };
}

/** Places the five markers: QRS first, then T end after it, then P in the time that remains. */
export function delineateTemplate(template: Template, medianRrMs: number): Delineation {
  const { medianUv } = template;
  const qrs = findQrsBounds(medianUv);
  if (!qrs) return createEmptyDelineation(toStoredTemplateUv(medianUv, computeMedian(medianUv)));

  const { tEnd, pWave } = findTAndP(template, qrs, medianRrMs / SAMPLE_PERIOD_MS);
  const hasT = typeof tEnd === 'number';
  const hasP = typeof pWave === 'object';

  return {
    ...createEmptyDelineation(toStoredTemplateUv(medianUv, measurePrLevelUv(medianUv, qrs))),
    markers: {
      pOn: hasP ? toMarkerMs(pWave.onsetIndex) : null,
      pOff: hasP ? toMarkerMs(pWave.endIndex) : null,
      qrsOn: toMarkerMs(qrs.onsetIndex),
      qrsOff: toMarkerMs(qrs.endIndex),
      tEnd: hasT ? toMarkerMs(tEnd) : null,
    },
    missingWaveReasons: { p: hasP ? null : pWave, qrs: null, t: hasT ? null : tEnd },
  };
}
