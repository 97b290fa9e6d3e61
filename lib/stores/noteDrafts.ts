import { create } from 'zustand';

/** Text that is not stored yet, by recording id. It outlives the screen when a save fails. */
export const useNoteDrafts = create<Partial<Record<string, string>>>(() => ({}));

export function setNoteDraft(recordingId: string, notes: string): void {
  useNoteDrafts.setState({ [recordingId]: notes });
}

/** Removes the draft, unless the user has typed since `savedNotes` was sent to the database. */
export function clearNoteDraft(recordingId: string, savedNotes: string): void {
  if (useNoteDrafts.getState()[recordingId] === savedNotes) {
    useNoteDrafts.setState({ [recordingId]: undefined });
  }
}
