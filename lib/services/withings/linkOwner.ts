import { Mutex } from 'async-mutex';

import type { AuthUser } from '@/types/account';
import type { CloudServices } from '@/types/cloud';
import type { ServiceDependencies } from '@/types/dependencies';

import { isConsentRequired } from '../account/isConsentRequired';
import { getSourceLink } from '../sourceLinks';
import { getTransferKey, removeTransferKey } from './transferKey';
import { isWithingsConnected, saveLinkStatus } from './withingsStatus';

/** Holds the uid that the stored link status describes. */
const OWNER_UID_KEY = 'withingsOwnerUid';

const ownerMutex = new Mutex();

/**
 * Makes the Withings link follow the current Firebase user. An anonymous user's link moves to the
 * next user. An account's link stays with that account, and this phone uses it while signed in.
 * The server is contacted only after the user has changed, and a failed call can be repeated.
 */
export async function updateWithingsOwner(dependencies: ServiceDependencies): Promise<void> {
  const { cloud } = dependencies;
  if (cloud) await ownerMutex.runExclusive(() => applyCurrentUser(dependencies, cloud));
}

export function getOwnerUid({ keyValueStore }: ServiceDependencies): Promise<string | null> {
  return keyValueStore.getItem(OWNER_UID_KEY);
}

export function markLinkConnected(
  dependencies: ServiceDependencies,
  ownerUid: string,
): Promise<void> {
  return ownerMutex.runExclusive(async () => {
    await dependencies.keyValueStore.setItem(OWNER_UID_KEY, ownerUid);
    await saveLinkStatus(dependencies, 'connected');
  });
}

/** Does nothing when the link of `ownerUid` has since been disconnected or moved. */
export function markLinkExpired(
  dependencies: ServiceDependencies,
  ownerUid: string | null,
): Promise<void> {
  return ownerMutex.runExclusive(async () => {
    if ((await getOwnerUid(dependencies)) !== ownerUid) return;
    if (await isWithingsConnected(dependencies)) await saveLinkStatus(dependencies, 'expired');
  });
}

/** Without consent, an account's link must not add its ECGs to the data of another account. */
async function canUseLink(
  dependencies: ServiceDependencies,
  { uid, isAnonymous }: AuthUser,
): Promise<boolean> {
  const isLocalLink =
    uid === (await getOwnerUid(dependencies)) || (await getTransferKey(dependencies)) !== null;
  return isLocalLink || isAnonymous || !(await isConsentRequired(dependencies, uid));
}

async function applyCurrentUser(
  dependencies: ServiceDependencies,
  { auth, withings }: CloudServices,
): Promise<void> {
  const ownerUid = await getOwnerUid(dependencies);
  const transferKey = await getTransferKey(dependencies);
  // A transfer key with no user means that the link has lost its anonymous owner.
  const user = (await auth.getUser()) ?? (transferKey ? await auth.signInAnonymously() : null);

  if (!user || !(await canUseLink(dependencies, user))) {
    if (ownerUid === null) return;
    await saveLinkStatus(dependencies, 'revoked');
    await dependencies.keyValueStore.removeItem(OWNER_UID_KEY);
    return;
  }
  if (user.uid !== ownerUid || !(await getSourceLink(dependencies, 'withings'))) {
    await saveLinkStatus(dependencies, await withings.claimLink(transferKey));
    await dependencies.keyValueStore.setItem(OWNER_UID_KEY, user.uid);
  }
  if (transferKey && !user.isAnonymous) await removeTransferKey(dependencies);
}
