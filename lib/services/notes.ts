import { getEditTime } from '@/lib/backup/merge';
import type { ServiceDependencies } from '@/types/dependencies';

import { updateRecording } from './updateRecording';

export const MAX_NOTES_LENGTH = 2000;

export async function saveNotes(
  dependencies: ServiceDependencies,
  { recordingId, notes }: { recordingId: string; notes: string },
): Promise<void> {
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new RangeError(`notes.length must be at most ${MAX_NOTES_LENGTH}, got ${notes.length}`);
  }
  await updateRecording(dependencies, recordingId, ({ notesUpdatedAt }) => ({
    notes,
    notesUpdatedAt: getEditTime(dependencies.getNow(), notesUpdatedAt),
  }));
}
