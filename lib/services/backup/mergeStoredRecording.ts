import { type BackupSession, type FetchedDocument, openPayload } from '@/lib/backup/envelope';
import { mergeRecordings } from '@/lib/backup/merge';
import { recordingPayloadSchema } from '@/lib/backup/payloadSchemas';
import { downloadSamples } from '@/lib/backup/recordingDocument';
import { selectRecordingPayload, upsertRecordingPayload } from '@/lib/db/recordingPayloads';
import { upsertSealedSamples } from '@/lib/db/samples';
import type { RecordingPayload } from '@/types/backup';
import type { ServiceDependencies } from '@/types/dependencies';

import { evaluateRecordings } from '../evaluation';
import { transferMarkerEdit } from '../reanalysis';
import { loadSamples, sealSamples } from '../samples';

export type SyncDependencies = ServiceDependencies & BackupSession;

export interface MergeResult<Payload> {
  /** False when the stored document is missing or damaged. */
  isIntact: boolean;
  /** The merged payload if the stored document lacks part of it, otherwise `null`. */
  payloadToUpload: Payload | null;
}

/** Returns the stored samples, encrypted with the device key, if this phone has no intact ones. */
async function sealMissingSamples(
  dependencies: SyncDependencies,
  recordingId: string,
  storedSamplesUv: Float32Array | null,
): Promise<Uint8Array | null> {
  if (!storedSamplesUv || (await loadSamples(dependencies, recordingId))) return null;
  return sealSamples(dependencies, recordingId, storedSamplesUv);
}

function hasRecording(payload: RecordingPayload | null): boolean {
  return payload !== null && 'recording' in payload;
}

/** A silent evaluation suppresses the notification only of a recording that it flags itself. */
function clearFlags(payload: RecordingPayload): RecordingPayload {
  if ('tombstone' in payload) return payload;
  return { ...payload, analysis: { ...payload.analysis, outOfRange: [] } };
}

/** Merges a recording document into the database in one transaction, with no notification. */
export async function mergeStoredRecording(
  dependencies: SyncDependencies,
  recordingId: string,
  document: FetchedDocument,
): Promise<MergeResult<RecordingPayload>> {
  const stored = await openPayload<RecordingPayload>(
    dependencies,
    document,
    recordingPayloadSchema,
  );
  const samplesUv = hasRecording(stored) ? await downloadSamples(dependencies, document) : null;
  const isIntact = hasRecording(stored) ? samplesUv !== null : stored !== null;
  const sealedSamples = await sealMissingSamples(dependencies, recordingId, samplesUv);

  return dependencies.database.runTransaction(async (sql) => {
    const local = await selectRecordingPayload(sql, recordingId);
    // The edits of a document with damaged samples still apply to a local copy of the recording.
    if (!stored || !(isIntact || hasRecording(local))) return { isIntact, payloadToUpload: local };

    const merged = local ? mergeRecordings(local, stored, transferMarkerEdit) : stored;
    if (merged !== local) {
      await upsertRecordingPayload(sql, clearFlags(merged));
      await evaluateRecordings(sql, { now: dependencies.getNow(), recordingId, isSilent: true });
    }
    if (sealedSamples && hasRecording(merged)) {
      await upsertSealedSamples(sql, recordingId, sealedSamples);
    }
    const isCurrent = isIntact && mergeRecordings(stored, merged, transferMarkerEdit) === stored;
    return { isIntact, payloadToUpload: isCurrent ? null : merged };
  });
}
