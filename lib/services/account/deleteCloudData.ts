import { applyTimeout } from '@/lib/backup/applyTimeout';
import { getSettingsPath } from '@/lib/backup/format';
import { removeQueue } from '@/lib/backup/queue';
import type { ServiceDependencies } from '@/types/dependencies';

import { requireAccount, requireCloud } from './currentAccount';
import { deleteBackupDocuments } from './deleteBackupDocuments';
import { removeLocalKey } from './localKey';
import { removeSignInRecord } from './signInRecord';
import { disconnectWithings } from '../withings/disconnectWithings';

/** Deletes the backup, the Withings link and, last, the user, so that it can be repeated. */
export async function deleteCloudData(
  dependencies: ServiceDependencies,
  password: string,
): Promise<void> {
  const { auth, documents } = requireCloud(dependencies);
  const { uid, email } = await requireAccount(dependencies);
  await applyTimeout(auth.reauthenticate({ email, password }));

  // Without the key document the rules refuse every upload, from this phone or another.
  await documents.commitWrites([{ path: getSettingsPath(uid, 'backupKey'), fields: null }]);
  await removeLocalKey(dependencies, uid);
  await removeQueue(dependencies.keyValueStore, uid);
  await deleteBackupDocuments(documents, uid, () => true);
  await disconnectWithings(dependencies);

  // Deleting the user needs a recent sign-in, and a large backup takes minutes to delete.
  await applyTimeout(auth.reauthenticate({ email, password }));
  await removeSignInRecord(dependencies);
  await applyTimeout(auth.deleteUser());
}
