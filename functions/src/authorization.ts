import { randomUUID } from 'node:crypto';

import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { type Authorization, getAuthorizations } from './collections';
import { CallableError } from './errors';
import { createLink } from './links';
import { appUrlSchemes } from './parameters';
import { buildAuthorizationUrl, exchangeCode } from './withings/oauth';

const AUTHORIZATION_LIFETIME_MS = 15 * 60_000;

/** Replaces the user's authorization in progress and returns the URL of the consent page. */
export async function startAuthorization(uid: string, returnUrl: string): Promise<string> {
  const schemes = appUrlSchemes.value().split(',');
  if (!schemes.some((scheme) => returnUrl.startsWith(`${scheme.trim()}://`))) {
    throw new HttpsError('invalid-argument', 'returnUrl must use a scheme in APP_URL_SCHEMES');
  }
  const state = randomUUID();
  const expiresAt = Timestamp.fromMillis(Date.now() + AUTHORIZATION_LIFETIME_MS);
  await getAuthorizations().doc(uid).set({ state, returnUrl, consent: null, expiresAt });
  return buildAuthorizationUrl(state);
}

/**
 * Consumes `state` and returns the app URL to redirect to, or `null` for an unknown `state`.
 * `code` is undefined when the user declined.
 *
 * Withings has no PKCE, and any app can register a URL scheme. So `code` stays on the server, and
 * the redirect carries a ticket that only the user who started the authorization can redeem.
 */
export function recordConsent(state: string, code: string | undefined): Promise<string | null> {
  return getFirestore().runTransaction(async (transaction) => {
    const matches = await transaction.get(getAuthorizations().where('state', '==', state).limit(1));
    if (matches.empty) return null;

    const [snapshot] = matches.docs;
    const authorization = snapshot.data();
    const redirectUrl = new URL(authorization.returnUrl);
    if (!code || isExpired(authorization)) {
      transaction.delete(snapshot.ref);
      redirectUrl.searchParams.set('error', code ? 'expired' : 'denied');
    } else {
      const ticket = randomUUID();
      transaction.update(snapshot.ref, { state: null, consent: { code, ticket } });
      redirectUrl.searchParams.set('ticket', ticket);
    }
    return redirectUrl.href;
  });
}

export async function finishAuthorization(
  uid: string,
  ticket: string,
  transferKey: string | null,
): Promise<void> {
  const code = await redeemTicket(uid, ticket);
  await createLink(uid, await exchangeCode(code), transferKey);
}

function redeemTicket(uid: string, ticket: string): Promise<string> {
  const reference = getAuthorizations().doc(uid);
  return getFirestore().runTransaction(async (transaction) => {
    const authorization = (await transaction.get(reference)).data();
    if (authorization?.consent?.ticket !== ticket || isExpired(authorization)) {
      throw new CallableError('authorizationInvalid', 'ticket is unknown, used or expired');
    }
    transaction.delete(reference);
    return authorization.consent.code;
  });
}

function isExpired(authorization: Authorization): boolean {
  return authorization.expiresAt.toMillis() <= Date.now();
}
