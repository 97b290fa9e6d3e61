import { type EcgOptions, generateEcg } from '@/dev/ecg/generateEcg';
import { filterEcg } from '@/lib/ecg';

import {
  buildTilePath,
  computeAmplitudeRange,
  getStartX,
  layoutSignalPaper,
  RR_LANE_HEIGHT_PT,
} from './signalPaper';

function createSignal(options?: Partial<EcgOptions>) {
  const signal = generateEcg({ sampleRateHz: 500, ...options });
  return { ...signal, samplesUv: filterEcg(signal) };
}

function layoutPaper(signal = createSignal(), zoom: 1 | 2 = 1) {
  return layoutSignalPaper(signal, computeAmplitudeRange(signal), zoom);
}

test('draws 25 mm/s and 10 mm/mV at 6 pt per mm', () => {
  expect(layoutPaper()).toMatchObject({ pointsPerMm: 6, pointsPerSecond: 150, pointsPerMv: 60 });
});

test('does not scale to a 5 mV start-up transient', () => {
  expect(computeAmplitudeRange(createSignal({ startupArtifactUv: 5000 })).maxUv).toBeLessThan(1000);
});

test('does not scale to an artefact in the middle', () => {
  const signal = createSignal();
  signal.samplesUv.fill(6000, 7000, 7100);

  expect(computeAmplitudeRange(signal).maxUv).toBeLessThan(1000);
});

test.each([1, 2] as const)('holds a 2.5 mV beat below the RR labels at zoom %d', (zoom) => {
  const signal = createSignal({ rAmplitudeUv: 2500, sAmplitudeUv: -900 });
  const { baselineY, pointsPerMv, height } = layoutPaper(signal, zoom);
  const getY = (valueUv: number) => baselineY - (valueUv / 1000) * pointsPerMv;

  expect(getY(Math.max(...signal.samplesUv))).toBeGreaterThan(RR_LANE_HEIGHT_PT);
  expect(getY(Math.min(...signal.samplesUv))).toBeLessThan(height);
});

test('starts at the first included beat when earlier beats are excluded', () => {
  const beats = { rPeaksIdx: [200, 700, 1200], beatIncluded: [false, false, true] };

  expect(getStartX(layoutPaper(), beats, 500)).toBe(300);
});

test('breaks the trace at missing samples', () => {
  const signal = createSignal();
  signal.samplesUv.fill(NaN, 200, 400);

  expect(buildTilePath(signal, layoutPaper(signal), 0).match(/M|NaN/g)).toEqual(['M', 'M']);
});

test('centres a flat line', () => {
  const paper = layoutPaper({ samplesUv: new Float32Array(5000), sampleRateHz: 500 });

  expect(paper.baselineY).toBe((RR_LANE_HEIGHT_PT + paper.height) / 2);
});
