import { sort } from 'd3-array';

import { CloudError } from '@/lib/backup/cloudError';
import { getNextRevision } from '@/lib/backup/envelope';
import type { DocumentFields, DocumentStore, DocumentWrite, StoredDocument } from '@/types/backup';

/** Of the security rules it has only the revision check. The emulator tests cover the others. */
export function createMemoryDocumentStore(
  documentsByPath: Map<string, DocumentFields>,
  requireOnline: () => Promise<void>,
): DocumentStore {
  function listCollection(collectionPath: string): StoredDocument[] {
    const documents = [...documentsByPath]
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === collectionPath)
      .map(([path, fields]) => ({ id: path.slice(collectionPath.length + 1), fields }));
    return sort(documents, ({ id }) => id);
  }

  function isStale({ path, fields }: DocumentWrite): boolean {
    const nextRevision = getNextRevision(documentsByPath.get(path) ?? null);
    return fields?.revision !== undefined && fields.revision !== nextRevision;
  }

  return {
    async getDocument(path) {
      await requireOnline();
      return documentsByPath.get(path) ?? null;
    },
    async listDocuments(collectionPath, { afterId, limit }) {
      await requireOnline();
      return listCollection(collectionPath)
        .filter(({ id }) => id > (afterId ?? ''))
        .slice(0, limit);
    },
    async countDocuments(collectionPath) {
      await requireOnline();
      return listCollection(collectionPath).length;
    },
    async commitWrites(writes) {
      await requireOnline();
      if (writes.some(isStale)) throw new CloudError('refused');
      for (const { path, fields } of writes) {
        if (fields) documentsByPath.set(path, fields);
        else documentsByPath.delete(path);
      }
    },
  };
}
