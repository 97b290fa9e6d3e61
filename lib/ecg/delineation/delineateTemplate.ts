import type { MedianBeat, MissingWaveReasons } from '@/types/analysis';

import { computeMedian } from '../median';
import { ANALYSIS_RATE_HZ, SAMPLE_PERIOD_MS } from '../resample';
import { R_PEAK_INDEX, TEMPLATE_START_MS, type Template } from '../template';
import { findPWave } from './pWave';
import { findQrsBounds, measurePrLevelUv } from './qrsComplex';
import { findTEnd } from './tWave';

export interface Delineation extends MedianBeat {
  missingWaveReasons: MissingWaveReasons;
}

/** Bounds the search for P when there is no T end. It never becomes a marker. */
const ASSUMED_QT_RR_RATIO = 0.55;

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

/** Places the five markers: QRS first, then T end after it, then P in the time that remains. */
export function delineateTemplate(template: Template, medianRrMs: number): Delineation {
  const { medianUv } = template;
  const qrs = findQrsBounds(medianUv);
  if (!qrs) return createEmptyDelineation(toStoredTemplateUv(medianUv, computeMedian(medianUv)));

  const rrLength = medianRrMs / SAMPLE_PERIOD_MS;
  const tEnd = findTEnd(template, qrs, rrLength);
  const hasT = typeof tEnd === 'number';
  const tEndIndex = hasT ? tEnd : qrs.onsetIndex + ASSUMED_QT_RR_RATIO * rrLength;
  // A T wave that runs into the next beat would be mistaken for its P wave.
  const pWave =
    tEnd === 'overlapsNextBeat' ? 'notFound' : findPWave(template, qrs, tEndIndex - rrLength);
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
