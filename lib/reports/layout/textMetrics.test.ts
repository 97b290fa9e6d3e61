import fc from 'fast-check';

import { estimateWidthPt, wrapText } from './textMetrics';

const FONT = { fontSizePt: 10 };
const FIVE_DIGITS_PT = estimateWidthPt('00000', FONT);

test.each([
  ['at spaces', '12 34 567', ['12 34 ', '567']],
  ['at line breaks', '1\n\n2', ['1\n', '\n', '2']],
  ['inside a word that is wider than a line', '1 234567890', ['1 ', '23456', '7890']],
  ['between CJK characters', '心电图记录', ['心电图', '记录']],
  ['between emoji, not inside one', '💊💊💊', ['💊💊', '💊']],
])('breaks %s', (_, text, expectedLines) => {
  expect(wrapText(text, FONT, FIVE_DIGITS_PT)).toEqual(expectedLines);
});

test('the lines join to the original text', () => {
  const arbitraryText = fc.string({ unit: fc.constantFrom(...'aW1 \n心💊'), size: 'large' });

  fc.assert(
    fc.property(arbitraryText, fc.integer({ min: 1, max: 200 }), (text, widthPt) => {
      expect(wrapText(text, FONT, widthPt).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
