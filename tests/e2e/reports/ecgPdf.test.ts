import { extent } from 'd3-array';

import { filterEcg } from '@/lib/ecg';
import { ECG_CASES } from '@/tests/support/reports/cases';
import { PAPERS, setUpReportPrinting } from '@/tests/support/reports/printing';
import { renderEcg } from '@/tests/support/reports/render';

const { printCase } = setUpReportPrinting();

describe.each(PAPERS)('on %s paper', (paper) => {
  let pdf: Awaited<ReturnType<typeof printCase>>;
  beforeAll(async () => {
    pdf = await printCase(renderEcg, ECG_CASES['30 s'], { paper });
  });

  function listHeightsMm(expectedWidthMm: number): number[] {
    return pdf.firstPage.paths
      .filter(({ widthMm }) => Math.abs(widthMm - expectedWidthMm) < 0.2)
      .map(({ heightMm }) => heightMm);
  }

  test('30 s fit on one page', () => {
    expect(pdf.pages).toHaveLength(1);
  });

  test('each 10 s strip is 250 mm long', () => {
    expect(listHeightsMm(250)).toHaveLength(3);
  });

  test('the trace has 10 mm per mV', () => {
    const [{ recording, generateSamples }] = ECG_CASES['30 s'].createRecordings();
    const sampleRateHz = recording.sampleRateHz!;
    const filteredUv = filterEcg({ samplesUv: generateSamples(), sampleRateHz });
    const [minUv, maxUv] = extent(filteredUv.subarray(0, 10 * sampleRateHz));

    expect(listHeightsMm(250)[0]).toBeCloseTo((maxUv! - minUv!) / 100, 1);
  });

  test('each calibration pulse is 10 mm tall', () => {
    expect(listHeightsMm(8)).toEqual(Array(3).fill(expect.closeTo(10, 1)));
  });

  test('the 1 mm and 5 mm grids print as vectors', () => {
    expect(listHeightsMm(260)).toEqual(Array(2).fill(expect.closeTo(120, 1)));
  });

  test('75 s continue over three pages', async () => {
    const { pages } = await printCase(renderEcg, ECG_CASES['75 s'], { paper });

    expect(pages.map(({ text }) => text)).toEqual([
      expect.stringMatching(/ 0 s 1 s .* 29 s .*Page 1 of 3$/),
      expect.stringMatching(/ 30 s 31 s .* 59 s .*Page 2 of 3$/),
      expect.stringMatching(/ 60 s 61 s .* 74 s .*Page 3 of 3$/),
    ]);
  });
});
