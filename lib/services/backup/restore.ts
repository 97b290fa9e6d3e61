import { fetchDocument, type FetchedDocument, hasOtherKey } from '@/lib/backup/envelope';
import {
  BATCH_SIZE,
  getRecordingPath,
  getRecordingsPath,
  getSettingsPath,
  isSettingsId,
  SETTINGS_IDS,
} from '@/lib/backup/format';
import { enqueueChange } from '@/lib/backup/queue';
import { selectRestoreState, upsertRestoreState } from '@/lib/db/restores';
import type { RestoreState, SyncProgress } from '@/types/backup';

import { reanalyzeOutdatedRecordings } from '../reanalysis';
import { yieldToUi } from '../yieldToUi';
import { mergeStoredRecording, type SyncDependencies } from './mergeStoredRecording';
import { mergeStoredSettings } from './mergeStoredSettings';

/** Queues the document if the local copy can complete or repair it. */
async function restoreDocument(
  dependencies: SyncDependencies,
  id: string,
  document: FetchedDocument,
): Promise<{ isDamaged: boolean }> {
  if (!document.fields || hasOtherKey(dependencies, document.fields)) return { isDamaged: false };
  const { isIntact, payloadToUpload } = isSettingsId(id)
    ? await mergeStoredSettings(dependencies, id, document)
    : await mergeStoredRecording(dependencies, id, document);
  if (payloadToUpload) await enqueueChange(dependencies.keyValueStore, id);
  return { isDamaged: !isIntact };
}

/** Returns the number of damaged documents. */
async function restoreSettings(dependencies: SyncDependencies): Promise<number> {
  let damagedCount = 0;
  for (const id of SETTINGS_IDS) {
    const document = await fetchDocument(dependencies, getSettingsPath(dependencies.uid, id));
    if ((await restoreDocument(dependencies, id, document)).isDamaged) damagedCount++;
  }
  return damagedCount;
}

/** Merging is idempotent, so a page that fails midway is read again from its start. */
async function restorePage(
  dependencies: SyncDependencies,
  previous: RestoreState,
): Promise<RestoreState> {
  const { documents, uid } = dependencies;
  const page = await documents.listDocuments(getRecordingsPath(uid), {
    afterId: previous.lastId,
    limit: BATCH_SIZE,
  });
  const state = { ...previous, completedAt: page.length === 0 ? dependencies.getNow() : null };
  for (const { id, fields } of page) {
    const document = { path: getRecordingPath(uid, id), fields };
    if ((await restoreDocument(dependencies, id, document)).isDamaged) state.damagedCount++;
    state.readCount++;
    state.lastId = id;
    await yieldToUi();
  }
  await dependencies.database.runTransaction((sql) => upsertRestoreState(sql, state));
  return state;
}

/** Merges the backup into the database from where the last attempt ended, unless that is done. */
export async function resumeRestore(
  dependencies: SyncDependencies,
  onProgress?: (progress: SyncProgress) => void,
): Promise<void> {
  const { database, documents, uid, keyId } = dependencies;
  let state = await database.runQuery((sql) => selectRestoreState(sql, keyId));
  if (state.completedAt !== null) return;

  const totalCount = await documents.countDocuments(getRecordingsPath(uid));
  if (state.lastId === null)
    state = { ...state, damagedCount: await restoreSettings(dependencies) };
  while (state.completedAt === null) {
    onProgress?.({ phase: 'restore', completedCount: state.readCount, totalCount });
    state = await restorePage(dependencies, state);
  }
  await reanalyzeOutdatedRecordings(dependencies);
}
