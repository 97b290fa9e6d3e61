import type { RecordingSummary } from '@/types/recording';

import { sortOldestFirst } from './readings';

export interface NumberedNote {
  number: number;
  recording: RecordingSummary;
}

/** Numbers the recordings that have a note from 1, oldest first. */
export function numberNotes(recordings: readonly RecordingSummary[]): NumberedNote[] {
  const annotated = recordings.filter(({ notes }) => notes.trim() !== '');
  return sortOldestFirst(annotated).map((recording, index) => ({ number: index + 1, recording }));
}
