import { setTimeout as sleep } from 'node:timers/promises';

import { getFirestore } from 'firebase-admin/firestore';

import { getLinks, type Link } from './collections';
import { CallableError, hasReason } from './errors';
import { computeLinkExpiry, readLink } from './links';
import { exchangeRefreshToken, type Tokens } from './withings/oauth';

/** Longer than a token request with all of its retries. */
const REFRESH_LEASE_MS = 60_000;
const LEASE_POLL_INTERVAL_MS = 250;

/**
 * Runs `operation` with the user's access token. A rejected or expired token is refreshed once.
 * The link expires when Withings also rejects the refresh or the new token.
 */
export async function runWithAccessToken<Result>(
  uid: string,
  operation: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  let { tokens } = requireConnectedLink(await readLink(uid));
  if (tokens.accessTokenExpiresAt > Date.now()) {
    try {
      return await operation(tokens.accessToken);
    } catch (error) {
      if (!hasReason(error, 'linkExpired')) throw error;
    }
  }

  try {
    tokens = await replaceTokens(uid, tokens);
    return await operation(tokens.accessToken);
  } catch (error) {
    if (hasReason(error, 'linkExpired')) await updateLinkIfCurrent(uid, tokens, { tokens: null });
    throw error;
  }
}

/** Every refresh rotates the refresh token, so one invocation refreshes and the others wait. */
async function replaceTokens(uid: string, staleTokens: Tokens): Promise<Tokens> {
  while (!(await acquireRefreshLease(uid, staleTokens))) {
    await sleep(LEASE_POLL_INTERVAL_MS);
    const { tokens } = requireConnectedLink(await readLink(uid));
    if (tokens.accessToken !== staleTokens.accessToken) return tokens;
  }

  try {
    const { tokens } = await exchangeRefreshToken(staleTokens.refreshToken);
    // Saved before use, because the first use invalidates the previous refresh token.
    const changes = { tokens, refreshLeaseExpiresAt: 0, expiresAt: computeLinkExpiry() };
    await updateLinkIfCurrent(uid, staleTokens, changes);
    return tokens;
  } catch (error) {
    await updateLinkIfCurrent(uid, staleTokens, { refreshLeaseExpiresAt: 0 });
    throw error;
  }
}

function acquireRefreshLease(uid: string, staleTokens: Tokens): Promise<boolean> {
  const reference = getLinks().doc(uid);
  return getFirestore().runTransaction(async (transaction) => {
    const link = requireConnectedLink((await transaction.get(reference)).data());
    const isReplaced = link.tokens.accessToken !== staleTokens.accessToken;
    if (isReplaced || link.refreshLeaseExpiresAt > Date.now()) return false;
    transaction.update(reference, { refreshLeaseExpiresAt: Date.now() + REFRESH_LEASE_MS });
    return true;
  });
}

/** Does nothing when the link was deleted or got other tokens since `tokens` were read. */
function updateLinkIfCurrent(uid: string, tokens: Tokens, changes: Partial<Link>): Promise<void> {
  const reference = getLinks().doc(uid);
  return getFirestore().runTransaction(async (transaction) => {
    const link = (await transaction.get(reference)).data();
    if (link?.tokens?.accessToken === tokens.accessToken) {
      transaction.set(reference, { ...link, ...changes });
    }
  });
}

function requireConnectedLink(link: Link | undefined): Link & { tokens: Tokens } {
  if (!link?.tokens) throw new CallableError('linkExpired', 'The user has no Withings tokens');
  return { ...link, tokens: link.tokens };
}
