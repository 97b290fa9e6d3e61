import { createReportContext } from '@/tests/support/reports/render';

import { layoutText, measureTextPt, TEXT_STYLES, translateRichText } from './text';

const { t } = createReportContext().localizer;

test("a message's emphasis becomes markup", () => {
  const { content, plainText } = translateRichText(t, 'report.summary.latest', {
    formula: 'Bazett',
    value: '400',
  });

  expect(String(content)).toBe('The latest QTc (Bazett) is <b>400 ms</b>.');
  expect(plainText).toBe('The latest QTc (Bazett) is 400 ms.');
});

test('a value cannot add emphasis, a placeholder or another message', () => {
  const labels = '<b>{{labels}}</b> $t(report.title) $&';

  const { content } = translateRichText(t, 'report.summary.watchLabels', { labels });

  expect(String(content)).toContain('&lt;b&gt;{{labels}}&lt;/b&gt; $t(report.title) $&amp;');
});

test('a word that is a little too wide shrinks and stays on one line', () => {
  const block = layoutText('Vorhofflimmern', 'cell', 0.8 * measureTextPt('Vorhofflimmern', 'cell'));

  expect(block.heightPt).toBe(TEXT_STYLES.cell.lineHeightPt);
  expect(String(block.render())).toContain('font-size:5.8pt');
});
