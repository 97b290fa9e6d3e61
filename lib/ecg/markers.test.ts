import { areMarkersValid, getMarkerLimitsMs } from './markers';

const NO_P_WAVE = { pOn: null, pOff: null };

function createBeat(markers = {}, medianRrMs = 700) {
  return {
    templateUv: Array(301).fill(0),
    templateStartMs: -400,
    templateSampleRateHz: 250,
    medianRrMs,
    markers: { pOn: -200, pOff: -100, qrsOn: -40, qrsOff: 50, tEnd: 360, ...markers },
  };
}

describe('getMarkerLimitsMs', () => {
  test('keeps a marker between its neighbours', () => {
    expect(getMarkerLimitsMs('qrsOn', createBeat())).toEqual({ minMs: -99, maxMs: 49 });
  });

  test('keeps T end before the next P onset', () => {
    expect(getMarkerLimitsMs('tEnd', createBeat()).maxMs).toBe(499);
  });

  test('keeps T end before the next QRS onset when there is no P wave', () => {
    expect(getMarkerLimitsMs('tEnd', createBeat(NO_P_WAVE)).maxMs).toBe(659);
  });

  test('keeps P onset after the previous T end', () => {
    expect(getMarkerLimitsMs('pOn', createBeat()).minMs).toBe(-339);
  });

  test('keeps the outer markers inside the template', () => {
    const beat = createBeat({}, 2000);

    expect([getMarkerLimitsMs('pOn', beat).minMs, getMarkerLimitsMs('tEnd', beat).maxMs]).toEqual([
      -400, 800,
    ]);
  });
});

describe('areMarkersValid', () => {
  test.each([
    ['all five markers in order', {}],
    ['no P wave', NO_P_WAVE],
    ['no T end', { tEnd: null }],
  ])('accepts %s', (_, markers) => {
    expect(areMarkersValid(createBeat(markers))).toBe(true);
  });

  test.each([
    ['markers out of order', { qrsOff: -50 }],
    ['two markers at one time', { pOff: -40 }],
    ['T end at the next P onset', { tEnd: 500 }],
    ['only one P marker', { pOff: null }],
    ['waves without a QRS complex', { qrsOn: null, qrsOff: null }],
    ['a fractional marker', { tEnd: 360.5 }],
  ])('rejects %s', (_, markers) => {
    expect(areMarkersValid(createBeat(markers))).toBe(false);
  });
});
