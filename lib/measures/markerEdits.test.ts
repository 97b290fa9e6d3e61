import { areMarkersValid } from '@/lib/ecg';
import type { Markers } from '@/types/analysis';

import { addWaveMarkers, findMarkerViolation, measureMarkers } from './markerEdits';
import { DEFAULT_THRESHOLDS } from './thresholds';

const MARKERS = { pOn: -200, pOff: -100, qrsOn: -40, qrsOff: 50, tEnd: 360 };

function createBeat(markers: Partial<Markers>, medianRrMs = 800) {
  return {
    templateUv: new Array(301).fill(0),
    templateStartMs: -440,
    templateSampleRateHz: 250,
    medianRrMs,
    markers: { ...MARKERS, ...markers },
  };
}

test.each([
  [{}, null],
  [{ pOff: -40 }, 'order'],
  [{ tEnd: 599 }, null],
  [{ tEnd: 600 }, 'nextBeat'],
])('the change %j has the violation %s', (changes, expected) => {
  expect(findMarkerViolation(createBeat(changes))).toBe(expected);
});

describe.each([333, 800, 1500])('at an RR of %d ms', (medianRrMs) => {
  test.each([
    ['P', { pOn: null, pOff: null, tEnd: 220 }],
    ['T', { tEnd: null }],
    ['QRS', { pOn: null, pOff: null, qrsOn: null, qrsOff: null, tEnd: null }],
  ] as const)('added %s markers are valid', (wave, missingMarkers) => {
    const beat = createBeat(missingMarkers, medianRrMs);

    const markers = addWaveMarkers(beat, wave);

    expect(markers).not.toEqual(beat.markers);
    expect(areMarkersValid({ ...beat, markers })).toBe(true);
  });
});

test('measures unsaved markers with the formula and the thresholds', () => {
  const analysis = { medianRrMs: 640, qtcFormula: 'bazett' } as const;

  expect(measureMarkers(analysis, MARKERS, DEFAULT_THRESHOLDS)).toMatchObject({
    qtMs: 400,
    qtcMs: 500,
    outOfRange: ['QTc:above'],
  });
});
