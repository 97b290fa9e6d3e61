import { getCloudErrorReason } from '@/lib/backup/cloudError';
import { fetchDocument, type FetchedDocument, sealPayload } from '@/lib/backup/envelope';
import { BATCH_SIZE, getRecordingPath, getSettingsPath, isSettingsId } from '@/lib/backup/format';
import {
  confirmEntries,
  countPendingEntries,
  peekQueue,
  readQueueHeader,
  recordBackupTime,
} from '@/lib/backup/queue';
import { createRecordingWrites } from '@/lib/backup/recordingDocument';
import type { DocumentWrite, SyncProgress } from '@/types/backup';

import { verifyLocalKey } from '../account/verifyLocalKey';
import { loadSamples } from '../samples';
import { yieldToUi } from '../yieldToUi';
import { mergeStoredRecording, type SyncDependencies } from './mergeStoredRecording';
import { mergeStoredSettings } from './mergeStoredSettings';

const MAX_ATTEMPT_COUNT = 3;

function getDocumentPath(uid: string, id: string): string {
  return isSettingsId(id) ? getSettingsPath(uid, id) : getRecordingPath(uid, id);
}

/** Merges `document` first. An id that this database lacks yields no write, never a deletion. */
async function prepareWrites(
  dependencies: SyncDependencies,
  id: string,
  document: FetchedDocument,
): Promise<DocumentWrite[]> {
  if (isSettingsId(id)) {
    const { payloadToUpload } = await mergeStoredSettings(dependencies, id, document);
    if (!payloadToUpload) return [];
    const fields = await sealPayload(dependencies, document, payloadToUpload);
    return [{ path: document.path, fields }];
  }
  const { payloadToUpload } = await mergeStoredRecording(dependencies, id, document);
  if (!payloadToUpload) return [];
  const samplesUv = await loadSamples(dependencies, id);
  return createRecordingWrites(dependencies, document, payloadToUpload, samplesUv);
}

async function uploadBatch(dependencies: SyncDependencies, ids: string[]): Promise<void> {
  const { documents, uid } = dependencies;
  const storedDocuments = await Promise.all(
    ids.map((id) => fetchDocument(dependencies, getDocumentPath(uid, id))),
  );
  const batch: DocumentWrite[] = [];
  for (const [index, id] of ids.entries()) {
    const writes = await prepareWrites(dependencies, id, storedDocuments[index]);
    // A recording with chunks can fill a request by itself.
    if (writes.length > 1) await documents.commitWrites(writes);
    else batch.push(...writes);
    await yieldToUi();
  }
  if (batch.length > 0) await documents.commitWrites(batch);
}

/** The rules refuse a batch when another phone has written one of its documents, or a new key. */
async function uploadWithRetries(dependencies: SyncDependencies, ids: string[]): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await uploadBatch(dependencies, ids);
    } catch (error) {
      if (getCloudErrorReason(error) !== 'refused' || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await verifyLocalKey(dependencies, dependencies.uid);
    }
  }
}

/** Uploads until the queue is empty. Entries leave it only after the server has confirmed them. */
export async function uploadQueue(
  dependencies: SyncDependencies,
  onProgress?: (progress: SyncProgress) => void,
): Promise<void> {
  const { keyValueStore } = dependencies;
  let completedCount = 0;
  let ids = await peekQueue(keyValueStore, BATCH_SIZE);
  while (ids.length > 0) {
    const pendingCount = countPendingEntries(await readQueueHeader(keyValueStore));
    onProgress?.({ phase: 'upload', completedCount, totalCount: completedCount + pendingCount });
    await uploadWithRetries(dependencies, [...new Set(ids)]);
    await confirmEntries(keyValueStore, ids.length);
    completedCount += ids.length;
    ids = await peekQueue(keyValueStore, BATCH_SIZE);
  }
  await recordBackupTime(keyValueStore, dependencies.getNow());
}
