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

/** Draws `lobes` with the previous and the next beat, `rrMs` away. */
function delineateRhythm(lobes, rrMs) {
  const beatUv = drawBeat(
    [-rrMs, 0, rrMs].flatMap((shiftMs) =>
      lobes.map(([startMs, endMs, amplitudeUv]) => [
        startMs + shiftMs,
        endMs + shiftMs,
        amplitudeUv,
      ]),
    ),
  );
  return delineateTemplate(
    { medianUv: beatUv, halvesUv: [beatUv, beatUv], beatsUv: [beatUv] },
    rrMs,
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

test.each([
  [
    'notched',
    [
      [130, 380, 300],
      [300, 530, 250],
    ],
  ],
  [
    'biphasic',
    [
      [130, 390, -400],
      [290, 540, 300],
    ],
  ],
])(
  'gives no T end, rather than an early one, when a %s T wave reaches the next beat',
  (_, lobes) => {
    const { missingWaveReasons } = delineateRhythm([R_WAVE, ...lobes], 640);

    expect(missingWaveReasons.t).toBe('overlapsNextBeat');
  },
);

test('gives no T end when the next P wave lies on the T wave', () => {
  const { missingWaveReasons } = delineateRhythm([[-290, -190, 110], R_WAVE, [90, 260, 200]], 500);

  expect(missingWaveReasons.t).toBe('overlapsNextBeat');
});

test('does not take the tail of a very wide QRS complex for the T wave', () => {
  const { markers } = delineateLobes([R_WAVE, [20, 110, -300], [110, 220, -500], [280, 500, 100]]);

  expect(markers.tEnd).toBeGreaterThan(470);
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
