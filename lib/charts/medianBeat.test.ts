import { buildMedianBeatPath, fitMedianBeat, getWaveSpans } from './medianBeat';

test('a fitted beat fills its frame', () => {
  const beat = { templateUv: [0, 800, -200], templateStartMs: -4, templateSampleRateHz: 250 };

  const scales = fitMedianBeat(beat, { x: 10, y: 0, width: 100, height: 50 });

  expect(buildMedianBeatPath(beat, scales)).toBe('M10,40L60,0L110,50');
});

test('a wave without markers has no span', () => {
  const markers = { pOn: null, pOff: null, qrsOn: -40, qrsOff: 50, tEnd: 360 };

  expect(getWaveSpans(markers, (timeMs) => timeMs / 10)).toEqual([
    { wave: 'QRS', x: -4, width: 9, durationMs: 90 },
    { wave: 'T', x: 5, width: 31, durationMs: 310 },
  ]);
});
