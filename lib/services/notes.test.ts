import { createImportedHistory } from '@/tests/support/dependencies';

import { saveNotes } from './notes';
import { getRecordingDetail } from './recordingQueries';

test('stores a note as typed', async () => {
  const { dependencies, recordingId } = await createImportedHistory();
  const notes = `Robert'); DROP TABLE recordings; -- <b>"头晕"</b>\n💊`;

  await saveNotes(dependencies, { recordingId, notes });

  expect((await getRecordingDetail(dependencies, recordingId)).recording.notes).toBe(notes);
});

test('rejects a note of more than 2,000 characters', async () => {
  const { dependencies, recordingId } = await createImportedHistory();

  await expect(saveNotes(dependencies, { recordingId, notes: 'a'.repeat(2001) })).rejects.toThrow(
    'got 2001',
  );
});
