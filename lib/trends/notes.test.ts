import { createDailySummaries } from '@/tests/support/reports/recordings';

import { numberNotes } from './notes';

test('numbers the notes that are not blank, oldest first', () => {
  const recordings = createDailySummaries([
    { notes: 'old' },
    { notes: ' \n' },
    {},
    { notes: 'new' },
  ]);

  const notes = numberNotes(recordings.reverse());

  expect(notes.map(({ number, recording }) => `${number} ${recording.notes}`)).toEqual([
    '1 old',
    '2 new',
  ]);
});
