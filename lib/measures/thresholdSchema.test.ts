import { DEFAULT_THRESHOLDS, THRESHOLD_MEASURES } from './thresholds';
import { thresholdSchema, thresholdsFormSchema } from './thresholdSchema';

function parseQtcLimits(minMs: string, maxMs: string) {
  const validValues = Object.fromEntries(
    THRESHOLD_MEASURES.map((measure) => [
      measure,
      { measure, minMs: '80', maxMs: '120', enabled: true },
    ]),
  );
  return thresholdsFormSchema.safeParse({
    ...validValues,
    QTc: { ...validValues.QTc, minMs, maxMs },
  });
}

test.each([
  ['ASCII digits', '450'],
  ['surrounding spaces', ' \t450\u00a0\u3000\n'],
  ['a leading zero', '0450'],
  ['Arabic-Indic digits', '٤٥٠'],
  ['Persian digits', '۴۵۰'],
  ['Devanagari digits', '४५०'],
  ['Thai digits', '๔๕๐'],
  ['full-width digits', '４５０'],
  ['direction marks around spaces', '\u200f \u2067\u061c٤٥٠\u2069 \u202c'],
])('reads a limit with %s', (_description, text) => {
  expect(parseQtcLimits('350', text).data?.QTc.maxMs).toBe(450);
});

test.each(['arab', 'arabext', 'deva', 'beng', 'thai', 'fullwide'])(
  'reads every digit of the numbering system %s',
  (numberingSystem) => {
    const { format } = new Intl.NumberFormat('en', { numberingSystem });
    const limitsMs = [102, 345, 678, 790];

    const parsedMs = limitsMs.map(
      (limitMs) => parseQtcLimits('20', format(limitMs)).data?.QTc.maxMs,
    );

    expect(parsedMs).toEqual(limitsMs);
  },
);

test.each([
  ['', 'empty'],
  [' \u200f ', 'empty'],
  ['450 ms', 'notNumeric'],
  ['4 50', 'notNumeric'],
  ['4e2', 'notNumeric'],
  ['0x1c2', 'notNumeric'],
  ['450.5', 'notInteger'],
  ['0,45', 'notInteger'],
  ['٤٥٠٫٥', 'notInteger'],
  ['19', 'outOfBounds'],
  ['801', 'outOfBounds'],
  ['-450', 'outOfBounds'],
  ['99999999999999999999', 'outOfBounds'],
  ['350', 'minNotBelowMax'],
  ['349', 'minNotBelowMax'],
])('rejects the maximum %j with the single issue %s', (text, message) => {
  expect(parseQtcLimits('350', text).error?.issues).toMatchObject([
    { message, path: ['QTc', 'maxMs'] },
  ]);
});

test('accepts the bounds 20 and 800', () => {
  expect(parseQtcLimits('20', '800').data?.QTc).toMatchObject({ minMs: 20, maxMs: 800 });
});

test('reports no order issue while the minimum is invalid', () => {
  expect(parseQtcLimits('900', '450').error?.issues).toMatchObject([
    { message: 'outOfBounds', path: ['QTc', 'minMs'] },
  ]);
});

test.each([{ minMs: 19 }, { maxMs: 801 }, { maxMs: 450.5 }, { maxMs: NaN }, { minMs: 460 }])(
  'rejects the numeric limit %p',
  (limits) => {
    expect(thresholdSchema.safeParse({ ...DEFAULT_THRESHOLDS.QTc, ...limits }).success).toBe(false);
  },
);
