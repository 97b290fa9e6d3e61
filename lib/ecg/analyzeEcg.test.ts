import { generateEcg } from '@/dev/ecg/generateEcg';
import { createRandom } from '@/dev/ecg/random';
import { addSinusoid, mapSignal, negateSignal } from '@/dev/ecg/transformSignal';

import { analyzeEcg } from './analyzeEcg';
import { designButterworth, filterZeroPhase } from './butterworth';
import { areMarkersValid } from './markers';

const FLAT_LINE = { samplesUv: new Float32Array(15_360), sampleRateHz: 512 };

function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

function generateWhiteNoise() {
  const random = createRandom(1);
  return mapSignal(FLAT_LINE, () => 1000 * random.drawNormal());
}

function generateSlowNoise() {
  const { samplesUv, sampleRateHz } = generateWhiteNoise();
  const sections = designButterworth('lowPass', 2, 8, sampleRateHz);
  return {
    samplesUv: new Float32Array(filterZeroPhase(new Float64Array(samplesUv), sections)),
    sampleRateHz,
  };
}

/** Returns the default recording with `getValueUv` applied from `startS` to `endS` after beat 10. */
function alterNearTenthBeat(startS, endS, getValueUv) {
  const signal = generateEcg({ wanderUv: 0 });
  const peakS = analyzeEcg(signal).rPeaksIdx[10] / signal.sampleRateHz;
  return mapSignal(signal, (valueUv, timeS) =>
    timeS >= peakS + startS && timeS < peakS + endS ? getValueUv(valueUv) : valueUv,
  );
}

describe('intervals', () => {
  test.each([
    { pMs: 90, prMs: 130, qrsMs: 90, qtMs: 400, hrBpm: 70 },
    { pMs: 90, prMs: 130, qrsMs: 150, qtMs: 400, hrBpm: 70 },
    { pMs: 90, prMs: 130, qrsMs: 90, qtMs: 600, hrBpm: 55 },
    { pMs: 120, prMs: 300, qrsMs: 90, qtMs: 420, hrBpm: 50 },
    { pMs: 90, prMs: 150, qrsMs: 90, qtMs: 280, hrBpm: 70 },
    { pMs: 100, prMs: 160, qrsMs: 90, qtMs: 500, hrBpm: 32 },
  ])('measures each of %j within 10 ms, with markers in order', (options) => {
    const result = analyzeEcg(generateEcg(options));

    for (const interval of ['pMs', 'prMs', 'qrsMs', 'qtMs'])
      expectWithin(result[interval], options[interval], 10);
    expect(areMarkersValid(result)).toBe(true);
  });

  test.each([
    ['an inverted T wave', { tAmplitudeUv: -200 }],
    ['a U wave', { uAmplitudeUv: 50 }],
    ['heavy wander', { wanderUv: 1000 }],
    ['an irregular rhythm', { rrIrregularity: 0.45, muscleNoiseUv: 25 }],
  ])('measures QT within 10 ms despite %s', (_, options) => {
    expectWithin(analyzeEcg(generateEcg({ ...options, qtMs: 400 })).qtMs, 400, 10);
  });

  test.each([50, 60])('measures QT within 10 ms despite %d Hz mains hum', (mainsHz) => {
    expectWithin(analyzeEcg(addSinusoid(generateEcg({ qtMs: 400 }), mainsHz, 200)).qtMs, 400, 10);
  });

  test('ends T before the next beat at 135 bpm', () => {
    const result = analyzeEcg(
      generateEcg({ hrBpm: 135, prMs: 130, qtMs: 300, breathingVariationMs: 5 }),
    );

    expectWithin(result.qtMs, 300, 10);
    expect(result.qtMs).toBeLessThan(result.medianRrMs);
  });

  test('gives a negated recording the same beats and markers', () => {
    const signal = generateEcg();
    const { rPeaksIdx, markers } = analyzeEcg(signal);

    expect(analyzeEcg(negateSignal(signal))).toMatchObject({ rPeaksIdx, markers });
  });

  test('stores the template with its R peak at 0 ms and its PR level at 0 µV', () => {
    const { templateUv, templateStartMs, templateSampleRateHz, markers } =
      analyzeEcg(generateEcg());
    const getLevelUv = (timeMs) =>
      templateUv[Math.round(((timeMs - templateStartMs) * templateSampleRateHz) / 1000)];

    expect(getLevelUv(0)).toBe(Math.max(...templateUv));
    expectWithin(getLevelUv(markers.qrsOn - 20), 0, 10);
  });
});

describe('missing waves', () => {
  test('gives no P or PR when there is no P wave', () => {
    const result = analyzeEcg(generateEcg({ pAmplitudeUv: 0 }));

    expect(result).toMatchObject({
      pMs: null,
      prMs: null,
      missingWaveReasons: { p: 'notFound', t: null },
    });
  });

  test('does not take fibrillation waves for a P wave', () => {
    const signal = addSinusoid(generateEcg({ pAmplitudeUv: 0, rrIrregularity: 0.4 }), 6, 80);

    expect(analyzeEcg(signal).pMs).toBeNull();
  });

  test('gives no QT when the T wave is flat', () => {
    const result = analyzeEcg(generateEcg({ tAmplitudeUv: 10 }));

    expect(result).toMatchObject({
      qtMs: null,
      tMs: null,
      missingWaveReasons: { p: null, t: 'flat' },
    });
  });

  test('gives no QT, rather than a short one, when a long T wave reaches the next beat', () => {
    const result = analyzeEcg(
      generateEcg({ hrBpm: 100, qtMs: 520, tAmplitudeUv: 400, breathingVariationMs: 5 }),
    );

    expect(result).toMatchObject({
      qtMs: null,
      prMs: null,
      missingWaveReasons: { t: 'overlapsNextBeat' },
    });
  });
});

describe('beats', () => {
  test('keeps a 5 mV start-up transient out of the heart rate and the template', () => {
    const result = analyzeEcg(generateEcg({ hrBpm: 73, startupArtifactUv: 5000 }));

    expect(result.quality).toBe('good');
    expectWithin(result.hrBpm, 73, 2);
    expect(Math.max(...result.templateUv)).toBeLessThan(900);
  });

  test.each([90, 150])('does not count a T wave as tall as a %d ms QRS', (qrsMs) => {
    const result = analyzeEcg(
      generateEcg({ hrBpm: 70, qrsMs, rAmplitudeUv: 400, tAmplitudeUv: 400 }),
    );

    expectWithin(result.hrBpm, 70, 2);
  });

  test('measures RR between samples', () => {
    const { rrMs } = analyzeEcg(generateEcg({ sampleRateHz: 128, rrSequenceMs: [801] }));

    for (const intervalMs of rrMs) expectWithin(intervalMs, 801, 1.5);
  });

  test('excludes a premature beat and the beat that ends its pause', () => {
    const result = analyzeEcg(
      generateEcg({ rrSequenceMs: [900, 900, 600, 1200, 900, 900, 900, 900] }),
    );

    expect(result.beatIncluded.slice(0, 6)).toEqual([true, true, true, false, false, true]);
  });

  test('excludes a beat of another shape that arrives on time', () => {
    const { beatIncluded } = analyzeEcg(alterNearTenthBeat(-0.1, 0.1, (valueUv) => -valueUv));

    expect(beatIncluded).toEqual(beatIncluded.map((_, index) => index !== 10));
  });

  test('does not count an artefact between two beats', () => {
    const result = analyzeEcg(alterNearTenthBeat(0.5, 0.53, (valueUv) => valueUv - 900));

    expect(result.rPeaksIdx).toEqual(analyzeEcg(generateEcg({ wanderUv: 0 })).rPeaksIdx);
  });
});

describe('missing samples', () => {
  const signal = generateEcg();
  const expectedPeaks = analyzeEcg(signal).rPeaksIdx;
  const analyzeWithGap = (startIndex, endIndex) =>
    analyzeEcg({ ...signal, samplesUv: signal.samplesUv.slice().fill(NaN, startIndex, endIndex) });

  test('finds the same beats when one sample is NaN', () => {
    expect(analyzeWithGap(5000, 5001).rPeaksIdx).toEqual(expectedPeaks);
  });

  test('finds the same beats around one missing second', () => {
    const result = analyzeWithGap(expectedPeaks[10] - 256, expectedPeaks[10] + 256);

    expect(result.rPeaksIdx).toEqual(expectedPeaks.filter((_, index) => index !== 10));
  });

  test('measures no RR interval across one missing second', () => {
    const { rrMs } = analyzeWithGap(expectedPeaks[10] - 256, expectedPeaks[10] + 256);

    expect(rrMs.flatMap((intervalMs, index) => (intervalMs === null ? [index] : []))).toEqual([9]);
  });
});

describe('quality', () => {
  test('is noisy when more than 30% of the beats are excluded', () => {
    expect(analyzeEcg(generateEcg({ rrSequenceMs: [900, 900, 600] })).quality).toBe('noisy');
  });

  test('is good when a quarter of the beats are excluded', () => {
    expect(analyzeEcg(generateEcg({ rrSequenceMs: [900, 900, 900, 600] })).quality).toBe('good');
  });

  test.each([
    [7, 'unreadable'],
    [8, 'good'],
  ])('with %d beats is %s', (durationS, quality) => {
    expect(analyzeEcg(generateEcg({ durationS, rrSequenceMs: [1000] })).quality).toBe(quality);
  });

  test.each([
    ['no samples', { ...FLAT_LINE, samplesUv: new Float32Array(0) }],
    ['a flat line', FLAT_LINE],
    ['only NaN', mapSignal(FLAT_LINE, () => NaN)],
    ['white noise', generateWhiteNoise()],
    ['slow noise', generateSlowNoise()],
    ['a 5 Hz tremor', addSinusoid(FLAT_LINE, 5, 1000)],
    ['mains hum alone', addSinusoid(FLAT_LINE, 50, 1000)],
  ])('is unreadable for %s', (_, signal) => {
    expect(analyzeEcg(signal)).toMatchObject({
      quality: 'unreadable',
      unreadableReason: 'tooFewBeats',
      hrBpm: null,
      rPeaksIdx: [],
    });
  });

  test.each([99, 2001, 0, NaN])('is unreadable at %d Hz', (sampleRateHz) => {
    expect(analyzeEcg({ ...generateEcg(), sampleRateHz }).unreadableReason).toBe(
      'sampleRateOutOfRange',
    );
  });

  test.each([
    [600, null],
    [601, 'tooLong'],
  ])('gives a recording of %d s the unreadable reason %s', (durationS, reason) => {
    expect(analyzeEcg(generateEcg({ durationS, sampleRateHz: 100 })).unreadableReason).toBe(reason);
  });
});
