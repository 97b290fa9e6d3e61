import { cumsum, greatest } from 'd3-array';

import { generateEcg } from '@/dev/ecg/generateEcg';

import { analyzeEcg } from './analyzeEcg';
import { buildBeatSeries } from './beatSeries';
import { computeHrv, listPoincarePoints } from './hrv';
import { computeHrvSpectrum } from './hrvSpectrum';

const SAMPLE_RATE_HZ = 1000;

function createBeats(rrMs, misshapenIndex = -1) {
  const peaks = [0, ...cumsum(rrMs)].map((timeMs, index) => ({
    timeMs,
    hasDominantShape: index !== misshapenIndex,
  }));
  return buildBeatSeries(peaks, [], SAMPLE_RATE_HZ);
}

function computeHrvOfRr(rrMs) {
  const beats = createBeats(rrMs);
  return computeHrv(beats, SAMPLE_RATE_HZ, beats.rPeaksIdx.at(-1));
}

/** Lists RR = 1000 + 50·sin(2π·frequencyHz·t) for `durationS`. */
function listModulatedRrMs(frequencyHz, durationS) {
  const rrMs = [];
  for (let timeS = 0; timeS < durationS; timeS += rrMs.at(-1) / 1000) {
    rrMs.push(1000 + 50 * Math.sin(2 * Math.PI * frequencyHz * timeS));
  }
  return rrMs;
}

describe('time domain', () => {
  test('follows the textbook definitions', () => {
    expect(computeHrvOfRr([800, 860, 820, 840])).toMatchObject({
      meanNnMs: 830,
      sdnnMs: expect.closeTo(25.82),
      rmssdMs: expect.closeTo(43.205),
      pnn50Pct: 25,
      sd1Ms: expect.closeTo(35.59),
      sd2Ms: expect.closeTo(8.165),
    });
  });

  test('takes no successive difference across excluded intervals', () => {
    expect(computeHrvOfRr([800, 810, 500, 1100, 900, 910])).toMatchObject({
      rmssdMs: 10,
      pnn50Pct: 0,
    });
  });

  test('plots no Poincaré point across excluded intervals', () => {
    expect(listPoincarePoints(createBeats([800, 810, 500, 1100, 900, 910]))).toEqual([
      { nnMs: 800, nextNnMs: 810 },
      { nnMs: 900, nextNnMs: 910 },
    ]);
  });

  test('leaves out both intervals of a misshapen beat', () => {
    expect(listPoincarePoints(createBeats([800, 810, 820, 830, 840], 3))).toEqual([
      { nnMs: 800, nextNnMs: 810 },
    ]);
  });

  test('counts intervals in 8 ms bins, empty ones included', () => {
    expect(computeHrvOfRr([800, 807, 816]).histogramBins).toEqual([
      { fromMs: 800, count: 2 },
      { fromMs: 808, count: 0 },
      { fromMs: 816, count: 1 },
    ]);
  });

  test('gives no HRV without adjacent NN intervals', () => {
    expect(computeHrvOfRr([500, 1100, 500, 1100, 500, 1100])).toBeNull();
  });
});

describe('frequency domain', () => {
  test.each([
    [0.25, 'hfMs2', 'lfMs2'],
    [0.1, 'lfMs2', 'hfMs2'],
  ])('puts the 1,250 ms² of a 50 ms modulation at %d Hz in %s', (frequencyHz, band, otherBand) => {
    const rrSequenceMs = listModulatedRrMs(frequencyHz, 300);

    const { hrv } = analyzeEcg(generateEcg({ durationS: 300, rrSequenceMs }));

    expect(Math.abs(hrv[band] - 1250)).toBeLessThan(125);
    expect(hrv[otherBand]).toBeLessThan(15);
  });

  test('gives HF alone under 60 s', () => {
    expect(analyzeEcg(generateEcg({ durationS: 59 })).hrv).toMatchObject({
      lfMs2: null,
      lfHf: null,
      hfMs2: expect.any(Number),
    });
  });

  test('gives LF/HF from 60 s', () => {
    expect(analyzeEcg(generateEcg({ durationS: 60 })).hrv.lfHf).toBeGreaterThan(0);
  });

  test('gives no LF/HF for a perfectly even rhythm', () => {
    expect(computeHrvOfRr(Array(90).fill(1000))).toMatchObject({ lfMs2: 0, hfMs2: 0, lfHf: null });
  });

  test('has its spectral peak at the modulation frequency', () => {
    const spectrum = computeHrvSpectrum(createBeats(listModulatedRrMs(0.25, 60)), SAMPLE_RATE_HZ);

    expect(greatest(spectrum, (point) => point.powerMs2PerHz).frequencyHz).toBeCloseTo(0.25);
  });

  test('has no spectrum for a few intervals', () => {
    expect(computeHrvSpectrum(createBeats([800, 810, 820]), SAMPLE_RATE_HZ)).toEqual([]);
  });
});
