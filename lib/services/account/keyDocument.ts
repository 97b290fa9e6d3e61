import { applyTimeout } from '@/lib/backup/applyTimeout';
import { assertSupportedVersion, getNextRevision } from '@/lib/backup/envelope';
import { FORMAT_VERSION, getSettingsPath } from '@/lib/backup/format';
import { type WrappedKeys, wrappedKeysSchema } from '@/lib/backup/keyWrapping';
import type { PlatformDependencies } from '@/types/dependencies';

import { requireCloud } from './currentAccount';

export interface KeyDocument {
  uid: string;
  /** `null` when the account has no backup. */
  wrappedKeys: WrappedKeys | null;
  nextRevision: number;
}

export async function fetchKeyDocument(
  dependencies: PlatformDependencies,
  uid: string,
): Promise<KeyDocument> {
  const { documents } = requireCloud(dependencies);
  const fields = await applyTimeout(documents.getDocument(getSettingsPath(uid, 'backupKey')));
  assertSupportedVersion(fields);
  const wrappedKeys = fields && wrappedKeysSchema.parse(fields);
  return { uid, wrappedKeys, nextRevision: getNextRevision(fields) };
}

/** The server refuses the write if another phone has changed the document since `previous`. */
export function writeKeyDocument(
  dependencies: PlatformDependencies,
  previous: KeyDocument,
  wrappedKeys: WrappedKeys,
): Promise<void> {
  const path = getSettingsPath(previous.uid, 'backupKey');
  const fields = {
    ...wrappedKeys,
    formatVersion: FORMAT_VERSION,
    revision: previous.nextRevision,
    updatedAt: dependencies.getNow(),
  };
  return applyTimeout(requireCloud(dependencies).documents.commitWrites([{ path, fields }]));
}
