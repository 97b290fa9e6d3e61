import { allowsLetterSpacing } from './letterSpacing';

test.each(['Übersicht', 'Nguồn', 'Πηγές', 'Источники'])('%s may be letter-spaced', (text) => {
  expect(allowsLetterSpacing(text)).toBe(true);
});

test.each(['المصادر', 'ECG स्रोत', 'แหล่งข้อมูล', '心電図', '심전도'])(
  '%s keeps its spacing',
  (text) => {
    expect(allowsLetterSpacing(text)).toBe(false);
  },
);
