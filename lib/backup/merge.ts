import { max } from 'd3-array';

import { MARKER_NAMES } from '@/lib/ecg';
import type { Analysis } from '@/types/analysis';
import type { RecordingPayload } from '@/types/backup';
import type { Recording, RecordingDetail, Tombstone } from '@/types/recording';

/** One value that the user can change. `updatedAt` is `null` until the first change. */
export interface Edit {
  updatedAt: number | null;
  value: string;
}

type MarkerTransfer = (edit: Analysis, target: RecordingDetail) => Analysis;

/**
 * Returns the time to store with an edit. It is later than the edit that it replaces, even when
 * that one came from a phone whose clock is ahead.
 */
export function getEditTime(now: number, previousEditTime: number | null | undefined): number {
  return Math.max(now, (previousEditTime ?? 0) + 1);
}

/** Equal times are decided by the value, so that every phone picks the same edit. */
export function isLaterEdit(edit: Edit, other: Edit): boolean {
  if (edit.updatedAt === null) return false;
  if (edit.updatedAt === other.updatedAt) return edit.value > other.value;
  return edit.updatedAt > (other.updatedAt ?? 0);
}

function getNotesEdit({ recording }: RecordingDetail): Edit {
  return { updatedAt: recording.notesUpdatedAt, value: recording.notes };
}

function getMarkersEdit({ analysis }: RecordingDetail): Edit {
  const value = MARKER_NAMES.map((name) => analysis.markers[name]).join();
  return { updatedAt: analysis.markersUpdatedAt, value };
}

function mergeDeletions(recordings: Recording[]): Pick<Recording, 'deletedAt' | 'undeletedAt'> {
  const undeletedAt = max(recordings, (recording) => recording.undeletedAt) ?? null;
  const deletedAt = max(recordings, (recording) => recording.deletedAt) ?? null;
  const isDeleted = deletedAt !== null && deletedAt >= (undeletedAt ?? 0);
  return { deletedAt: isDeleted ? deletedAt : null, undeletedAt };
}

function outlivesTombstone(payload: RecordingPayload, { deletedAt }: Tombstone): boolean {
  return 'tombstone' in payload
    ? payload.tombstone.deletedAt > deletedAt
    : (payload.recording.undeletedAt ?? 0) > deletedAt;
}

function mergeDetails(
  base: RecordingDetail,
  incoming: RecordingDetail,
  transferMarkerEdit: MarkerTransfer,
): RecordingDetail {
  let merged = base;
  if (isLaterEdit(getNotesEdit(incoming), getNotesEdit(base))) {
    const { notes, notesUpdatedAt } = incoming.recording;
    merged = { ...merged, recording: { ...merged.recording, notes, notesUpdatedAt } };
  }
  if (isLaterEdit(getMarkersEdit(incoming), getMarkersEdit(base))) {
    merged = { ...merged, analysis: transferMarkerEdit(incoming.analysis, base) };
  }
  const { deletedAt, undeletedAt } = mergeDeletions([base.recording, incoming.recording]);
  if (deletedAt !== base.recording.deletedAt || undeletedAt !== base.recording.undeletedAt) {
    merged = { ...merged, recording: { ...merged.recording, deletedAt, undeletedAt } };
  }
  return merged;
}

/**
 * Merges two copies of one recording, and returns `base` itself when `incoming` adds nothing.
 * A deletion wins unless an undelete is later. The later notes and the later markers win.
 */
export function mergeRecordings(
  base: RecordingPayload,
  incoming: RecordingPayload,
  transferMarkerEdit: MarkerTransfer,
): RecordingPayload {
  if ('tombstone' in base) return outlivesTombstone(incoming, base.tombstone) ? incoming : base;
  if ('tombstone' in incoming) return outlivesTombstone(base, incoming.tombstone) ? base : incoming;
  return mergeDetails(base, incoming, transferMarkerEdit);
}
