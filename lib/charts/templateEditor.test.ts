import { pairs } from 'd3-array';

import { generateEcg } from '@/dev/ecg/generateEcg';
import { analyzeEcg } from '@/lib/ecg';
import type { Markers } from '@/types/analysis';

import { HANDLE_WIDTH_PT, layoutTemplateEditor, spreadCenters } from './templateEditor';

const SIZE = { width: 286, height: 160 };
const analysis = analyzeEcg(generateEcg());

function layoutEditor(changes: Partial<Markers> = {}) {
  const beat = { ...analysis, markers: { ...analysis.markers, ...changes } };
  return layoutTemplateEditor(beat, analysis.markers, SIZE);
}

test.each([
  ['leaves distant items alone', [50, 150], [50, 150]],
  ['spreads close items around their mean', [99, 101], [80, 120]],
  ['pools an item that a spread group reaches', [50, 100, 100, 100], [27.5, 67.5, 107.5, 147.5]],
  ['keeps items inside the width', [0, 1, 200], [20, 60, 180]],
])('spreadCenters %s', (_, centers, expected) => {
  expect(spreadCenters(centers, 40, 200)).toEqual(expected);
});

test('markers 1 ms apart get knobs a finger apart', () => {
  const { handles } = layoutEditor({ pOn: -42, pOff: -41, qrsOn: -40 });
  const knobsX = handles.map(({ lineX, knobOffsetX }) => lineX + knobOffsetX);

  expect(Math.min(...pairs(knobsX, (x, nextX) => nextX - x))).toBeCloseTo(HANDLE_WIDTH_PT);
});

test('a small edit does not move the beat', () => {
  expect(layoutEditor({ tEnd: analysis.markers.tEnd! + 40 }).beatPath).toBe(
    layoutEditor().beatPath,
  );
});

test('a marker beyond the initial window widens it', () => {
  expect(layoutEditor().getX(650)).toBeGreaterThan(SIZE.width);
  expect(layoutEditor({ tEnd: 650 }).getX(650)).toBeLessThan(SIZE.width);
});
