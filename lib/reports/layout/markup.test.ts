import { markup } from './markup';

test('escapes strings in text and in attributes', () => {
  expect(String(markup`<p title="${'"\''}">${'<b>A&B</b>'}</p>`)).toBe(
    '<p title="&quot;&#39;">&lt;b&gt;A&amp;B&lt;/b&gt;</p>',
  );
});

test('inserts nested markup without escaping it again', () => {
  expect(String(markup`<p>${[markup`<b>${'&'}</b>`, '<']}</p>`)).toBe('<p><b>&amp;</b>&lt;</p>');
});

test('drops false and null, and keeps zero', () => {
  expect(String(markup`${false}${null}${0}`)).toBe('0');
});

test("removes the template's line breaks and keeps a value's", () => {
  const element = markup`
    <p>
      ${'a\n b'}
    </p>`;

  expect(String(element)).toBe('<p>a\n b</p>');
});
