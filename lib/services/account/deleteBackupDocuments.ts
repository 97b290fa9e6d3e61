import {
  BATCH_SIZE,
  getRecordingPath,
  getRecordingsPath,
  getSettingsPath,
  SETTINGS_IDS,
} from '@/lib/backup/format';
import { listChunkPaths } from '@/lib/backup/recordingDocument';
import type { DocumentFields, DocumentStore, StoredDocument } from '@/types/backup';

async function deletePaths(documents: DocumentStore, paths: string[]): Promise<void> {
  if (paths.length > 0) await documents.commitWrites(paths.map((path) => ({ path, fields: null })));
}

/** Deletes the settings and recordings that `shouldDelete` selects, each with its chunks. */
export async function deleteBackupDocuments(
  documents: DocumentStore,
  uid: string,
  shouldDelete: (fields: DocumentFields) => boolean,
): Promise<void> {
  for (const settingsId of SETTINGS_IDS) {
    const path = getSettingsPath(uid, settingsId);
    const fields = await documents.getDocument(path);
    if (fields && shouldDelete(fields)) await deletePaths(documents, [path]);
  }

  let page: StoredDocument[] = [];
  do {
    const afterId: string | null = page.at(-1)?.id ?? null;
    page = await documents.listDocuments(getRecordingsPath(uid), { afterId, limit: BATCH_SIZE });
    const paths = page.flatMap(({ id, fields }) => {
      const path = getRecordingPath(uid, id);
      return shouldDelete(fields) ? [...listChunkPaths({ path, fields }), path] : [];
    });
    await deletePaths(documents, paths);
  } while (page.length > 0);
}
