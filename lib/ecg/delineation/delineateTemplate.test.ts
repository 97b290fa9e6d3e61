import { sum } from 'd3-array';

import { SAMPLE_PERIOD_MS } from '../resample';
import { TEMPLATE_START_MS } from '../template';
import { delineateTemplate } from './delineateTemplate';

// Each lobe is a raised cosine: [startMs, endMs, amplitudeUv].
const R_WAVE = [-35, 35, 1000];
const T_WAVE = [150, 370, 300];

function drawBeat(lobes) {
  return new Float64Array(310).map((_, index) =>
    sum(lobes, ([startMs, endMs, amplitudeUv]) => {
      const phase = (TEMPLATE_START_MS + index * SAMPLE_PERIOD_MS - startMs) / (endMs - startMs);
      return phase > 0 && phase < 1 ? amplitudeUv * Math.sin(Math.PI * phase) ** 2 : 0;
    }),
  );
}

function delineateLobes(lobes, overrides = {}) {
  const beatUv = drawBeat(lobes);
  return delineateTemplate(
    { medianUv: beatUv, halvesUv: [beatUv, beatUv], beatsUv: [beatUv], ...overrides },
    1000,
  );
}

test('includes a slurred S wave in the QRS complex', () => {
  const { markers } = delineateLobes([R_WAVE, [15, 75, -220], [45, 105, -220], T_WAVE]);

  expect(markers.qrsOff).toBeGreaterThan(95);
});

test('finds no wave when the QRS complex does not stand out', () => {
  const { missingWaveReasons } = delineateLobes([[-35, 35, 20]]);

  expect(missingWaveReasons).toEqual({ p: 'noQrs', qrs: 'notFound', t: 'noQrs' });
});

test('ends a notched T wave after its second peak', () => {
  const { markers } = delineateLobes([R_WAVE, [150, 390, 200], [310, 510, 180]]);

  expect(markers.tEnd).toBeGreaterThan(490);
});

test('ends a biphasic T wave after its second lobe', () => {
  const { markers } = delineateLobes([R_WAVE, [130, 330, -200], [250, 420, 150]]);

  expect(markers.tEnd).toBeGreaterThan(390);
});

test.each([
  ['a U wave', [390, 570, 70]],
  ['a slow undershoot', [220, 620, -70]],
])('does not extend T over %s', (_, lobe) => {
  const { markers } = delineateLobes([R_WAVE, T_WAVE, lobe]);

  expect(Math.abs(markers.tEnd - delineateLobes([R_WAVE, T_WAVE]).markers.tEnd)).toBeLessThan(10);
});

test('gives no T end when the odd and the even beats disagree on it', () => {
  const halvesUv = [drawBeat([R_WAVE, T_WAVE]), drawBeat([R_WAVE, [250, 470, 300]])];

  expect(delineateLobes([R_WAVE, T_WAVE], { halvesUv }).missingWaveReasons.t).toBe('notRepeatable');
});

test('spans both peaks of a notched P wave', () => {
  const { markers } = delineateLobes([[-230, -140, 80], [-180, -90, 90], R_WAVE, T_WAVE]);

  expect(markers.pOff - markers.pOn).toBeGreaterThan(120);
});

test('gives no P wave when single beats do not repeat it', () => {
  const beatsUv = [-60, 0, 60, 120, 180].map((amplitudeUv) =>
    drawBeat([[-200, -90, amplitudeUv], R_WAVE]),
  );

  const { missingWaveReasons } = delineateLobes([[-200, -90, 60], R_WAVE, T_WAVE], { beatsUv });

  expect(missingWaveReasons.p).toBe('notRepeatable');
});
