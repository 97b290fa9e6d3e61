import { createHash } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import type { WithingsLinkStatus } from '@/types/withings';

import { getAuthorizations, getLinks, type Link } from './collections';
import { type Grant, revokeAccess } from './withings/oauth';

const MS_PER_DAY = 86_400_000;
/** Bounds how long tokens outlive an uninstalled app. Each token refresh restarts it. */
const IDLE_LINK_LIFETIME_MS = 180 * MS_PER_DAY;

export function computeLinkExpiry(): Timestamp {
  return Timestamp.fromMillis(Date.now() + IDLE_LINK_LIFETIME_MS);
}

export async function readLink(uid: string): Promise<Link | undefined> {
  return (await getLinks().doc(uid).get()).data();
}

export async function getLinkStatus(uid: string): Promise<WithingsLinkStatus> {
  const link = await readLink(uid);
  if (!link) return 'revoked';
  return link.tokens ? 'connected' : 'expired';
}

export async function createLink(
  uid: string,
  grant: Grant,
  transferKey: string | null,
): Promise<void> {
  const replacedLink = await readLink(uid);
  const link: Link = {
    ...grant,
    refreshLeaseExpiresAt: 0,
    transferKeyHash: transferKey && hashTransferKey(transferKey),
    expiresAt: computeLinkExpiry(),
  };
  await getLinks().doc(uid).set(link);
  if (replacedLink) await revokeUnusedAccess(replacedLink);
}

export async function deleteLink(uid: string): Promise<void> {
  const link = await readLink(uid);
  await Promise.all([getLinks().doc(uid).delete(), getAuthorizations().doc(uid).delete()]);
  if (link) await revokeUnusedAccess(link);
}

/**
 * Moves the link that was created with `transferKey` from its anonymous owner to `uid`. Nobody can
 * sign in as that owner again, so the owner is deleted.
 */
export async function transferAnonymousLink(uid: string, transferKey: string): Promise<void> {
  const matches = await getLinks()
    .where('transferKeyHash', '==', hashTransferKey(transferKey))
    .get();
  for (const { id: ownerUid } of matches.docs) {
    if (ownerUid === uid || (await hasSignInProvider(ownerUid))) continue;
    const discardedLink = await moveLink(ownerUid, uid);
    // Unlike `deleteUser`, this accepts a user that no longer exists.
    await getAuth().deleteUsers([ownerUid]);
    if (discardedLink) await revokeUnusedAccess(discardedLink);
  }
}

async function hasSignInProvider(uid: string): Promise<boolean> {
  const { users } = await getAuth().getUsers([{ uid }]);
  return users.some((user) => user.providerData.length > 0);
}

/** Returns the link that was discarded. An expired link never replaces another link. */
function moveLink(sourceUid: string, targetUid: string): Promise<Link | undefined> {
  return getFirestore().runTransaction(async (transaction) => {
    const source = await transaction.get(getLinks().doc(sourceUid));
    const target = await transaction.get(getLinks().doc(targetUid));
    const sourceLink = source.data();
    if (!sourceLink) return undefined;

    transaction.delete(source.ref);
    if (target.exists && !sourceLink.tokens) return sourceLink;
    transaction.set(target.ref, sourceLink);
    return target.data();
  });
}

/** A revocation ends every link to a Withings account, so it waits for the last one's removal. */
async function revokeUnusedAccess({ withingsUserId }: Link): Promise<void> {
  const remainingLinks = await getLinks().where('withingsUserId', '==', withingsUserId).get();
  if (remainingLinks.docs.some((snapshot) => snapshot.data().tokens)) return;
  try {
    await revokeAccess(withingsUserId);
  } catch (error) {
    warn(`The tokens were deleted but not revoked. ${error}`);
  }
}

function hashTransferKey(transferKey: string): string {
  return createHash('sha256').update(transferKey).digest('hex');
}
