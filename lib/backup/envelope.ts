import { base64, utf8 } from '@scure/base';
import type { z } from 'zod';

import type { AccountKey, DocumentFields, DocumentStore } from '@/types/backup';
import type { Cipher } from '@/types/storage';

import { CloudError } from './cloudError';
import { FORMAT_VERSION } from './format';

/** Everything that reading and writing one user's backup takes. */
export interface BackupSession extends AccountKey {
  uid: string;
  documents: DocumentStore;
  cipher: Cipher;
  getNow(): number;
}

/** `fields` is `null` when no document exists at `path`. */
export interface FetchedDocument {
  path: string;
  fields: DocumentFields | null;
}

export async function fetchDocument(
  { documents }: Pick<BackupSession, 'documents'>,
  path: string,
): Promise<FetchedDocument> {
  return { path, fields: await documents.getDocument(path) };
}

/** Without this check, a document of a later release would count as damaged and be overwritten. */
export function assertSupportedVersion(fields: DocumentFields | null): void {
  if (Number(fields?.formatVersion) > FORMAT_VERSION) throw new CloudError('updateRequired');
}

export function getNextRevision(fields: DocumentFields | null): number {
  return typeof fields?.revision === 'number' ? fields.revision + 1 : 1;
}

/** Returns base64 that opens only with the same `additionalData`. */
export async function sealBytes(
  { cipher, key }: Pick<BackupSession, 'cipher' | 'key'>,
  bytes: Uint8Array,
  additionalData: string,
): Promise<string> {
  return base64.encode(await cipher.encrypt(bytes, key, additionalData));
}

/** Returns `null` unless `sealed` is an intact result of `sealBytes`. */
export async function openBytes(
  { cipher, key }: Pick<BackupSession, 'cipher' | 'key'>,
  sealed: unknown,
  additionalData: string,
): Promise<Uint8Array | null> {
  if (typeof sealed !== 'string') return null;
  try {
    return await cipher.decrypt(base64.decode(sealed), key, additionalData);
  } catch {
    return null;
  }
}

/** Returns the fields of the revision that follows `previous`. */
export async function sealPayload(
  session: BackupSession,
  previous: FetchedDocument,
  payload: object,
): Promise<DocumentFields> {
  return {
    formatVersion: FORMAT_VERSION,
    keyId: session.keyId,
    revision: getNextRevision(previous.fields),
    updatedAt: session.getNow(),
    payload: await sealBytes(session, utf8.decode(JSON.stringify(payload)), previous.path),
  };
}

/** Returns `null` when the document is missing, damaged or encrypted with another key. */
export async function openPayload<Payload>(
  session: BackupSession,
  { path, fields }: FetchedDocument,
  schema: z.ZodType<Payload>,
): Promise<Payload | null> {
  assertSupportedVersion(fields);
  const bytes = await openBytes(session, fields?.payload, path);
  if (!bytes) return null;
  try {
    return schema.parse(JSON.parse(utf8.encode(bytes)));
  } catch {
    return null;
  }
}

/** True for a document that remains from a backup with another key. */
export function hasOtherKey({ keyId }: AccountKey, fields: DocumentFields): boolean {
  return typeof fields.keyId === 'string' && fields.keyId !== keyId;
}
