import type { Analysis, Hrv, Intervals, MedianBeat } from './analysis';

export type Source = 'healthstore' | 'withings';

/** A recording without its samples, which are decrypted on demand. Times are epoch ms. */
export interface Recording {
  /** UUID v5 of `source:externalId`. */
  id: string;
  source: Source;
  externalId: string;
  startedAt: number;
  /** `null` when the source gave none. The recording is then unreadable. */
  sampleRateHz: number | null;
  durationS: number;
  leadLabel: string;
  /** As the source gave it. Always shown as the watch's label. */
  deviceClassification: string | null;
  importedAt: number;
  notes: string;
  notesUpdatedAt: number | null;
  deletedAt: number | null;
  /** Time of the last explicit undelete. */
  undeletedAt: number | null;
}

export interface RecordingDetail {
  recording: Recording;
  analysis: Analysis;
  hrv: Hrv | null;
}

/** The scalar values of one recording. Reading it touches no samples and no template. */
export interface RecordingSummary
  extends
    Intervals,
    Pick<Recording, 'id' | 'source' | 'startedAt' | 'deviceClassification' | 'notes'>,
    Pick<
      Analysis,
      | 'quality'
      | 'unreadableReason'
      | 'missingWaveReasons'
      | 'edited'
      | 'hrBpm'
      | 'medianRrMs'
      | 'qtcMs'
      | 'qtcFormula'
      | 'outOfRange'
    > {
  sdnnMs: number | null;
  rmssdMs: number | null;
}

export interface RecordingListItem extends RecordingSummary {
  medianBeat: MedianBeat;
}

export type Period = '7d' | '30d' | '1y' | 'all';

/** Epoch ms. Both ends are inclusive. */
export interface TimeRange {
  from: number;
  to: number;
}

export interface RecordingFilters {
  /** A period that ends today, or a range of whole local days. */
  dates: Period | TimeRange;
  source: Source | null;
  outOfRangeOnly: boolean;
}

export interface SourceLink {
  source: Source;
  status: 'connected' | 'expired' | 'revoked';
  lastSyncAt: number | null;
}

export interface DeletedRecordingSummary extends RecordingSummary {
  deletedAt: number;
}

/** What remains of a purged recording, so that it is never imported again. */
export interface Tombstone extends Pick<Recording, 'id' | 'source' | 'externalId'> {
  deletedAt: number;
}
