import {
  collection,
  doc,
  documentId,
  type Firestore,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  writeBatch,
} from 'firebase/firestore/lite';

import { applyTimeout } from '@/lib/backup/applyTimeout';
import type { DocumentStore } from '@/types/backup';

import { throwCloudError } from './errors';

/** A batch of 30 s recordings is about 1 MB, which takes this long at 130 kbit/s. */
const DEFAULT_TIMEOUT_MS = 60_000;

/** Uses Firestore Lite, because the full SDK answers from an empty cache while it is offline. */
export function createDocumentStore(
  firestore: Firestore,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): DocumentStore {
  function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
    return applyTimeout(request.catch(throwCloudError), timeoutMs);
  }

  return {
    async getDocument(path) {
      const snapshot = await awaitResponse(getDoc(doc(firestore, path)));
      return snapshot.data() ?? null;
    },

    async listDocuments(collectionPath, page) {
      const pageQuery = query(
        collection(firestore, collectionPath),
        orderBy(documentId()),
        ...(page.afterId === null ? [] : [startAfter(page.afterId)]),
        limit(page.limit),
      );
      const { docs } = await awaitResponse(getDocs(pageQuery));
      return docs.map((snapshot) => ({ id: snapshot.id, fields: snapshot.data() }));
    },

    async countDocuments(collectionPath) {
      const snapshot = await awaitResponse(getCount(collection(firestore, collectionPath)));
      return snapshot.data().count;
    },

    async commitWrites(writes) {
      const batch = writeBatch(firestore);
      for (const { path, fields } of writes) {
        if (fields) batch.set(doc(firestore, path), fields);
        else batch.delete(doc(firestore, path));
      }
      await awaitResponse(batch.commit());
    },
  };
}
