import { createHmac, randomUUID } from 'node:crypto';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { MOCK_CLIENT_ID, MOCK_CLIENT_SECRET } from './credentials';
import { createInvalidParameterReply, createSuccessReply, type Reply } from './reply';
import { type MockAccount, type MockState, serveOperation, type TokenPair } from './state';

const ACCESS_TOKEN_LIFETIME_MS = 3 * millisecondsInHour;
const REFRESH_TOKEN_LIFETIME_MS = 365 * millisecondsInDay;
const ROTATED_TOKEN_LIFETIME_MS = 8 * millisecondsInHour;

export function requestToken(state: MockState, form: URLSearchParams): Reply | null {
  if (
    form.get('client_id') !== MOCK_CLIENT_ID ||
    form.get('client_secret') !== MOCK_CLIENT_SECRET
  ) {
    return createInvalidParameterReply('client id/secret');
  }
  switch (form.get('grant_type')) {
    case 'authorization_code':
      return exchangeCode(state, form);
    case 'refresh_token':
      return rotateTokens(state, form);
    default:
      return createInvalidParameterReply('grant_type');
  }
}

export function issueNonce(state: MockState, form: URLSearchParams): Reply {
  if (!hasValidSignature(form, 'timestamp')) return createInvalidParameterReply('signature');
  const nonce = randomUUID();
  state.nonces.add(nonce);
  return createSuccessReply({ nonce });
}

export function revokeTokens(state: MockState, form: URLSearchParams): Reply | null {
  if (!hasValidSignature(form, 'nonce')) return createInvalidParameterReply('signature');
  if (!state.nonces.delete(form.get('nonce') ?? '')) return createInvalidParameterReply('nonce');
  const account = state.accounts.get(Number(form.get('userid')));
  if (!account) return createInvalidParameterReply('userid');
  return serveOperation(account, 'revoke', () => {
    deleteTokens(state, account);
    return createSuccessReply({});
  });
}

export function deleteTokens(state: MockState, account: MockAccount): void {
  state.tokenPairs = state.tokenPairs.filter((pair) => pair.account !== account);
}

/** Returns the account of a valid `Authorization` header. */
export function authenticateRequest(state: MockState, authorization: string): MockAccount | null {
  const pair = state.tokenPairs.find(
    ({ accessToken }) => authorization === `Bearer ${accessToken}`,
  );
  if (!pair || pair.accessTokenExpiresAt <= Date.now()) return null;
  // The first use of an access token ends the refresh token that it replaced.
  if (pair.previous) pair.previous.refreshTokenExpiresAt = 0;
  return pair.account;
}

function exchangeCode(state: MockState, form: URLSearchParams): Reply | null {
  const code = form.get('code') ?? '';
  const consent = state.codes.get(code);
  if (!consent || consent.expiresAt <= Date.now()) return createInvalidParameterReply('code');
  if (form.get('redirect_uri') !== state.callbackUrl) {
    return { status: 293, error: 'The callback URL is either absent or incorrect' };
  }
  return serveOperation(consent.account, 'authorization_code', () => {
    state.codes.delete(code);
    return issueTokens(state, consent.account, null);
  });
}

function rotateTokens(state: MockState, form: URLSearchParams): Reply | null {
  const pair = state.tokenPairs.find(
    ({ refreshToken }) => refreshToken === form.get('refresh_token'),
  );
  if (!pair || pair.refreshTokenExpiresAt <= Date.now()) {
    return createInvalidParameterReply('refresh_token');
  }
  return serveOperation(pair.account, 'refresh_token', () => {
    const rotatedExpiresAt = Date.now() + ROTATED_TOKEN_LIFETIME_MS;
    pair.refreshTokenExpiresAt = Math.min(pair.refreshTokenExpiresAt, rotatedExpiresAt);
    return issueTokens(state, pair.account, pair);
  });
}

function issueTokens(state: MockState, account: MockAccount, previous: TokenPair | null): Reply {
  const pair: TokenPair = {
    account,
    accessToken: `mock-access-${randomUUID()}`,
    accessTokenExpiresAt: Date.now() + ACCESS_TOKEN_LIFETIME_MS,
    refreshToken: `mock-refresh-${randomUUID()}`,
    refreshTokenExpiresAt: Date.now() + REFRESH_TOKEN_LIFETIME_MS,
    previous,
  };
  state.tokenPairs.push(pair);
  return createSuccessReply({
    // Withings sends this field both as a number and as a string.
    userid: previous ? account.userId : String(account.userId),
    access_token: pair.accessToken,
    refresh_token: pair.refreshToken,
    expires_in: ACCESS_TOKEN_LIFETIME_MS / 1000,
    scope: 'user.metrics',
    token_type: 'Bearer',
  });
}

function hasValidSignature(form: URLSearchParams, signedField: string): boolean {
  const message = [form.get('action'), form.get('client_id'), form.get(signedField)].join(',');
  const expected = createHmac('sha256', MOCK_CLIENT_SECRET).update(message).digest('hex');
  return form.get('signature') === expected;
}
