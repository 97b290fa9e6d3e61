import { TREND_CASES } from '@/tests/support/reports/cases';
import { PAPERS, setUpReportPrinting } from '@/tests/support/reports/printing';
import { createDailyRecordings } from '@/tests/support/reports/recordings';
import { createReportContext, renderTrend } from '@/tests/support/reports/render';

const { printCase } = setUpReportPrinting();
const { formatDate } = createReportContext().localizer;

const TYPICAL_CASE = TREND_CASES['27 recordings'];
const ROW_START = /(\d+ \w+)(?: \d{4})? (\d\d:\d\d) (?:Apple|Withings)/g;

describe.each(PAPERS)('on %s paper', (paper) => {
  describe.each(['1 recording', '40 recordings', '1063 recordings'])('%s', (caseName) => {
    let pdf: Awaited<ReturnType<typeof printCase>>;
    beforeAll(async () => {
      pdf = await printCase(renderTrend, TREND_CASES[caseName], { paper });
    });

    test('prints each planned page, numbered and with the disclaimer, and no other', () => {
      const expectedPages = Array.from({ length: pdf.pageCount }, (_, index) => ({
        text: expect.stringMatching(
          `Not a substitute for professional medical advice.* Page ${index + 1} of ${pdf.pageCount}$`,
        ),
      }));

      expect(pdf.pages).toEqual(expectedPages);
    });

    test('lists every recording once, newest first', () => {
      const expectedRows = TREND_CASES[caseName]
        .createRecordings()
        .map(({ recording: { startedAt } }) => [
          formatDate(startedAt, 'dayMonth'),
          formatDate(startedAt, 'time'),
        ]);

      const rows = pdf.pages
        .flatMap(({ text }) => [...text.matchAll(ROW_START)])
        .map((match) => match.slice(1));

      expect(rows).toEqual(expectedRows);
    });

    test('has the size of the paper', () => {
      expect(pdf.firstPage.widthPt).toBeCloseTo(pdf.pageSize.widthPt, 0);
      expect(pdf.firstPage.heightPt).toBeCloseTo(pdf.pageSize.heightPt, 0);
    });

    test('is smaller than 3 MB', () => {
      expect(pdf.bytes.length).toBeLessThan(3_000_000);
    });
  });

  test('page 1 holds the summary, the beats, both charts and the whole parameter table', async () => {
    const { pages } = await printCase(renderTrend, TREND_CASES['a crowded first page'], { paper });

    expect(pages[0].text).toMatch(
      /Analysis summary.*Baseline.*Highest.*Latest.*QTc Fridericia ms.*Heart rate bpm.*ECG parameters.*RMSSD/,
    );
  });
});

test('the numbers in a table can be copied as text', async () => {
  const createRecordings = () => createDailyRecordings([400, 410, 420, 470]);

  const { pages } = await printCase(renderTrend, { createRecordings });

  expect(pages[0].text).toContain('QTc Fridericia ms ↑ 470 410 +60 415 400 – 470 350 – 460 1 of 4');
});

test('embeds Inter', async () => {
  const { bytes } = await printCase(renderTrend, TYPICAL_CASE);

  expect(Buffer.from(bytes).toString('latin1')).toMatch(/\/FontName \/\w+\+Inter-Regular/);
});

test('draws no bitmap', async () => {
  const { firstPage } = await printCase(renderTrend, TYPICAL_CASE);

  expect(firstPage.imageCount).toBe(0);
});

test('prints the three median beats on true 55 × 30 mm grids', async () => {
  const { firstPage } = await printCase(renderTrend, TYPICAL_CASE);

  const grids = firstPage.paths.filter(
    ({ widthMm, heightMm }) => Math.hypot(widthMm - 55, heightMm - 30) < 0.1,
  );

  // Each panel has a 1 mm grid and a 5 mm grid.
  expect(grids).toHaveLength(6);
});

test('without personal details, neither the text nor the metadata identifies the person', async () => {
  const { pages, metadata } = await printCase(renderTrend, TYPICAL_CASE);

  expect(JSON.stringify({ pages, metadata })).not.toMatch(/Maria|Keller|1971/);
});

test('a name that looks like HTML prints as typed', async () => {
  const { pages } = await printCase(renderTrend, TREND_CASES['a crowded first page']);

  expect(pages[0].text).toContain('<b>A&B</b>');
});
