import fc from 'fast-check';

import { generateEcg } from '@/dev/ecg/generateEcg';
import { mapSignal, negateSignal } from '@/dev/ecg/transformSignal';

import { analyzeEcg } from './analyzeEcg';
import { areMarkersValid } from './markers';

fc.configureGlobal({ seed: 1, numRuns: 100 });

const createIntegerArbitrary = (min, max) => fc.integer({ min, max });
const sampleRates = createIntegerArbitrary(10_000, 200_000).map((centihertz) => centihertz / 100);

const cleanOptions = fc.record({
  seed: fc.nat(),
  hrBpm: createIntegerArbitrary(45, 85),
  prMs: createIntegerArbitrary(130, 200),
  qrsMs: createIntegerArbitrary(80, 130),
  qtMs: createIntegerArbitrary(350, 450),
  rAmplitudeUv: createIntegerArbitrary(500, 1500),
  tAmplitudeUv: createIntegerArbitrary(120, 400),
});

const extremeSignals = fc
  .record({
    seed: fc.nat(),
    sampleRateHz: sampleRates,
    durationS: createIntegerArbitrary(0, 20),
    hrBpm: createIntegerArbitrary(25, 250),
    prMs: createIntegerArbitrary(110, 400),
    qrsMs: createIntegerArbitrary(40, 190),
    qtMs: createIntegerArbitrary(200, 800),
    pAmplitudeUv: createIntegerArbitrary(-400, 400),
    rAmplitudeUv: createIntegerArbitrary(-5000, 5000),
    tAmplitudeUv: createIntegerArbitrary(-1500, 1500),
    muscleNoiseUv: createIntegerArbitrary(0, 200),
    wanderUv: createIntegerArbitrary(0, 3000),
    startupArtifactUv: createIntegerArbitrary(-10_000, 10_000),
    rrIrregularity: fc.constantFrom(0, 0.1, 0.5),
  })
  .map(generateEcg);

const clippedSignals = fc
  .tuple(extremeSignals, createIntegerArbitrary(0, 1000))
  .map(([signal, limitUv]) =>
    mapSignal(signal, (valueUv) => Math.max(-limitUv, Math.min(limitUv, valueUv))),
  );

const damagedSignals = fc
  .tuple(
    extremeSignals,
    fc.array(fc.tuple(fc.nat(20_000), fc.nat(1000), fc.constantFrom(NaN, Infinity, 0, 3e38))),
  )
  .map(([signal, runs]) => {
    const samplesUv = signal.samplesUv.slice();
    for (const [startIndex, length, valueUv] of runs)
      samplesUv.fill(valueUv, startIndex, startIndex + length);
    return { ...signal, samplesUv };
  });

const flatSignals = fc.record({
  samplesUv: fc
    .tuple(fc.nat(20_000), fc.float())
    .map(([length, valueUv]) => new Float32Array(length).fill(valueUv)),
  sampleRateHz: sampleRates,
});

const arbitrarySignals = fc.record({
  samplesUv: fc.float32Array({ maxLength: 3000, size: 'max' }),
  sampleRateHz: fc.oneof(sampleRates, fc.double()),
});

function expectSameIntervals(actual, expected, toleranceMs) {
  for (const interval of ['pMs', 'prMs', 'qrsMs', 'qtMs']) {
    expect(expected[interval]).not.toBeNull();
    expect(Math.abs(actual[interval] - expected[interval])).toBeLessThanOrEqual(toleranceMs);
  }
}

describe.each([
  ['extreme', extremeSignals],
  ['clipped', clippedSignals],
  ['damaged', damagedSignals],
  ['flat', flatSignals],
  ['arbitrary', arbitrarySignals],
])('any %s signal', (_, signals) => {
  const assertForEachResult = (assertResult) =>
    fc.assert(fc.property(signals, (signal) => assertResult(analyzeEcg(signal))));

  test('gives a result that JSON preserves, so without NaN or Infinity', () => {
    assertForEachResult((result) => expect(JSON.parse(JSON.stringify(result))).toEqual(result));
  });

  test('gives markers in order', () => {
    assertForEachResult((result) => expect(areMarkersValid(result)).toBe(true));
  });

  test('gives each wave either markers or a reason', () => {
    assertForEachResult(({ markers, missingWaveReasons: { p, qrs, t } }) => {
      const hasMarkers = [markers.pOn, markers.qrsOn, markers.tEnd].map(
        (timeMs) => timeMs !== null,
      );
      expect([p, qrs, t].map((reason) => reason === null)).toEqual(hasMarkers);
    });
  });
});

test('polarity moves no interval', () => {
  fc.assert(
    fc.property(cleanOptions, (options) => {
      const signal = generateEcg(options);
      expectSameIntervals(analyzeEcg(negateSignal(signal)), analyzeEcg(signal), 0);
    }),
  );
});

test('an offset moves no interval by more than 1 ms', () => {
  fc.assert(
    fc.property(cleanOptions, createIntegerArbitrary(-100_000, 100_000), (options, offsetUv) => {
      const signal = generateEcg(options);
      const shiftedSignal = mapSignal(signal, (valueUv) => valueUv + offsetUv);
      expectSameIntervals(analyzeEcg(shiftedSignal), analyzeEcg(signal), 1);
    }),
  );
});

test('the sample rate moves no interval by more than two samples of the lower rate', () => {
  fc.assert(
    fc.property(cleanOptions, sampleRates, (options, sampleRateHz) => {
      const analyzeAtRate = (rateHz) =>
        analyzeEcg(generateEcg({ ...options, muscleNoiseUv: 0, sampleRateHz: rateHz }));
      expectSameIntervals(
        analyzeAtRate(sampleRateHz),
        analyzeAtRate(512),
        2000 / Math.min(512, sampleRateHz),
      );
    }),
  );
});
