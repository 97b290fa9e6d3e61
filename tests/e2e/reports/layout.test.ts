import { LANGUAGES } from '@/lib/i18n/languages';
import { createLocalizer } from '@/lib/i18n/localizer';
import { ECG_CASES, TREND_CASES } from '@/tests/support/reports/cases';
import { PAPERS, setUpReportPrinting } from '@/tests/support/reports/printing';
import { createPseudoLocalizer, PSEUDO_LANGUAGES } from '@/tests/support/reports/pseudoLocalizer';
import { renderEcg, renderTrend } from '@/tests/support/reports/render';

const { listLayoutFaults, openCase } = setUpReportPrinting();

const TYPICAL_CASE = TREND_CASES['27 recordings'];
const CROWDED_CASE = TREND_CASES['a crowded first page'];

test('the layout check reports text that outgrows its space', async () => {
  const renderWithWideText: typeof renderTrend = (...input) => {
    const report = renderTrend(...input);
    return {
      ...report,
      html: report.html.replace('</style>', 'p { letter-spacing: 3pt }</style>'),
    };
  };

  const faults = await listLayoutFaults(renderWithWideText, TYPICAL_CASE);

  expect(faults).toContainEqual(expect.stringContaining('too short'));
  expect(faults).toContainEqual(expect.stringContaining('is wider than'));
});

describe.each(PAPERS)('on %s paper, nothing is clipped', (paper) => {
  test.each(Object.keys(TREND_CASES))('in a trend report with %s', async (caseName) => {
    expect(await listLayoutFaults(renderTrend, TREND_CASES[caseName], { paper })).toEqual([]);
  });

  test.each(Object.keys(ECG_CASES))('in an ECG report: %s', async (caseName) => {
    expect(await listLayoutFaults(renderEcg, ECG_CASES[caseName], { paper })).toEqual([]);
  });
});

describe.each([
  ...LANGUAGES.map(
    ({ code }) =>
      [code, createLocalizer(code, { regionCode: null, uses24HourClock: false })] as const,
  ),
  ...Object.keys(PSEUDO_LANGUAGES).map(
    (name) => [`pseudo-${name}`, createPseudoLocalizer(name)] as const,
  ),
])('in language %s', (_, localizer) => {
  // Letter is the shorter paper in portrait, and A4 in landscape.
  test.each([
    ['a typical trend report', renderTrend, TYPICAL_CASE, 'a4'],
    ['a crowded trend report', renderTrend, CROWDED_CASE, 'letter'],
    ['a trend report without QT', renderTrend, TREND_CASES['no QT measured'], 'letter'],
    ['a crowded ECG report', renderEcg, ECG_CASES['crowded pages'], 'a4'],
  ] as const)('nothing is clipped in %s', async (_name, render, reportCase, paper) => {
    expect(await listLayoutFaults(render, reportCase, { localizer, paper })).toEqual([]);
  });

  test('a crowded page 1 keeps the whole parameter table', async () => {
    const page = await openCase(renderTrend, CROWDED_CASE, { localizer, paper: 'letter' });

    expect(await page.locator('.page:first-child tbody tr').count()).toBe(10);
  });
});

describe.each(['arabic', 'hebrew'])('in pseudo-%s', (name) => {
  const localizer = createPseudoLocalizer(name);
  const listLeftEdges = (elements: Element[]) =>
    elements.map((element) => element.getBoundingClientRect().left);
  const sortAscending = (values: number[]) => [...values].sort((first, second) => first - second);

  test('table columns run from right to left', async () => {
    const page = await openCase(renderTrend, TYPICAL_CASE, { localizer });

    const [first, second] = await page.locator('.primary-row td').evaluateAll(listLeftEdges);

    expect(first).toBeGreaterThan(second);
  });

  test('the time axis runs from left to right', async () => {
    const page = await openCase(renderTrend, TYPICAL_CASE, { localizer });

    const [first, second] = await page.locator('.tick').evaluateAll(listLeftEdges);

    expect(first).toBeLessThan(second);
  });

  test('a range in a sentence keeps its order', async () => {
    const page = await openCase(renderTrend, TYPICAL_CASE, { localizer });
    const range = `${localizer.formatNumber(350)}–${localizer.formatNumber(460)}`;

    const leftEdges = await page.getByText(range).evaluate((element, text) => {
      const node = [...element.childNodes].find((child) => child.textContent!.includes(text))!;
      const start = node.textContent!.indexOf(text);
      return [...text].map((_, index) => {
        const character = document.createRange();
        character.setStart(node, start + index);
        character.setEnd(node, start + index + 1);
        return character.getBoundingClientRect().left;
      });
    }, range);

    expect(leftEdges).toEqual(sortAscending(leftEdges));
  });
});
