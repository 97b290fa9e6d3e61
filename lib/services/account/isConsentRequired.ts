import { readQueueHeader } from '@/lib/backup/queue';
import { selectHasUserData } from '@/lib/db/recordingPayloads';
import type { ServiceDependencies } from '@/types/dependencies';

/** True when this phone holds data that was last backed up to an account other than `uid`. */
export async function isConsentRequired(
  { database, keyValueStore }: ServiceDependencies,
  uid: string,
): Promise<boolean> {
  const header = await readQueueHeader(keyValueStore);
  return header !== null && header.uid !== uid && database.runQuery(selectHasUserData);
}
