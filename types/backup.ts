import type { RecordingDetail, Tombstone } from './recording';

export type DocumentFields = Record<string, unknown>;

export interface StoredDocument {
  id: string;
  fields: DocumentFields;
}

export interface DocumentWrite {
  path: string;
  /** `null` deletes the document. */
  fields: DocumentFields | null;
}

/** Every method asks the server, never a cache, and rejects with a `CloudError`. */
export interface DocumentStore {
  getDocument(path: string): Promise<DocumentFields | null>;
  /** Returns at most `limit` documents in id order, starting after `afterId`. */
  listDocuments(
    collectionPath: string,
    page: { afterId: string | null; limit: number },
  ): Promise<StoredDocument[]>;
  countDocuments(collectionPath: string): Promise<number>;
  /** Applies all `writes` or none. After a timeout they may still be applied. */
  commitWrites(writes: DocumentWrite[]): Promise<void>;
}

/** The key that encrypts one backup. `keyId` is random and not secret. */
export interface AccountKey {
  keyId: string;
  key: Uint8Array;
}

/** The encrypted content of a recording document, apart from the samples. */
export type RecordingPayload = RecordingDetail | { tombstone: Tombstone };

/** How far the backup of `keyId` has been merged into this database. */
export interface RestoreState {
  keyId: string;
  /** The id of the last recording document that was read. */
  lastId: string | null;
  readCount: number;
  damagedCount: number;
  completedAt: number | null;
}

export interface SyncProgress {
  phase: 'restore' | 'upload';
  completedCount: number;
  totalCount: number;
}
