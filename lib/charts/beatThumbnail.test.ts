import { cumsum, extent } from 'd3-array';

import { type EcgOptions, generateEcg } from '@/dev/ecg/generateEcg';
import { analyzeEcg } from '@/lib/ecg';

import { layoutBeatThumbnail } from './beatThumbnail';

const WIDTH = 48;
const HEIGHT = 40;

function layoutGeneratedBeat(options: Partial<EcgOptions> = {}) {
  const thumbnail = layoutBeatThumbnail(analyzeEcg(generateEcg(options)), WIDTH, HEIGHT);
  const offsets = thumbnail.path.match(/-?[\d.]+/g)!.map(Number);
  const yValues = cumsum(offsets.filter((_offset, index) => index % 2 === 1));
  return { ...thumbnail, yValues };
}

test.each([{}, { rAmplitudeUv: 2500 }, { inverted: true }])(
  'fills the height between the margins for %j',
  (options) => {
    const [minY, maxY] = extent(layoutGeneratedBeat(options).yValues);

    expect(minY).toBeCloseTo(4, 0);
    expect(maxY).toBeCloseTo(36, 0);
  },
);

test('keeps every wave of a 650 ms QT inside the width', () => {
  const [pSpan, , tSpan] = layoutGeneratedBeat({ hrBpm: 48, qtMs: 650 }).waveSpans;

  expect(pSpan.x).toBeGreaterThan(0);
  expect(tSpan.x + tSpan.width).toBeLessThan(WIDTH);
});
