import type { ServiceDependencies } from '@/types/dependencies';

import { updateWithingsOwner } from './linkOwner';
import { requireOnline } from './requireOnline';
import { removeTransferKey } from './transferKey';
import { saveLinkStatus } from './withingsStatus';

/**
 * Deletes the current user's tokens on the server, if there are any. Imported recordings stay.
 * Rejects, and keeps the link, when the server cannot be reached.
 */
export async function disconnectWithings(dependencies: ServiceDependencies): Promise<void> {
  const { cloud } = dependencies;
  if (!cloud) return;
  await requireOnline(dependencies);
  await updateWithingsOwner(dependencies);
  if (await cloud.auth.getUser()) await cloud.withings.disconnect();
  await saveLinkStatus(dependencies, 'revoked');
  await removeTransferKey(dependencies);
}
