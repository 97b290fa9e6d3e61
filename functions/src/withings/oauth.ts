import { createHmac } from 'node:crypto';

import { z } from 'zod';

import { accountUrl, callbackUrl, clientId, clientSecret } from '../parameters';
import { sendRequest } from './request';

export interface Tokens {
  accessToken: string;
  /** Epoch ms. */
  accessTokenExpiresAt: number;
  refreshToken: string;
}

export interface Grant {
  withingsUserId: string;
  tokens: Tokens;
}

const tokenBodySchema = z.object({
  userid: z.union([z.string(), z.number()]),
  access_token: z.string().min(1),
  refresh_token: z.string().min(1),
  expires_in: z.number(),
});

export function buildAuthorizationUrl(state: string): string {
  const url = new URL('/oauth2_user/authorize2', accountUrl.value());
  url.search = new URLSearchParams({
    response_type: 'code',
    client_id: clientId.value(),
    scope: 'user.metrics',
    redirect_uri: callbackUrl.value(),
    state,
  }).toString();
  return url.href;
}

export function exchangeCode(code: string): Promise<Grant> {
  return requestGrant({
    grant_type: 'authorization_code',
    code,
    redirect_uri: callbackUrl.value(),
  });
}

export function exchangeRefreshToken(refreshToken: string): Promise<Grant> {
  return requestGrant({ grant_type: 'refresh_token', refresh_token: refreshToken });
}

/** Invalidates every token that this application holds for `withingsUserId`. */
export async function revokeAccess(withingsUserId: string): Promise<void> {
  const timestamp = String(Math.floor(Date.now() / 1000));
  const { nonce } = await sendRequest({
    path: '/v2/signature',
    action: 'getnonce',
    getParameters: () => ({ ...signAction('getnonce', timestamp), timestamp }),
    bodySchema: z.object({ nonce: z.string() }),
  });
  await sendRequest({
    path: '/v2/oauth2',
    action: 'revoke',
    getParameters: () => ({ ...signAction('revoke', nonce), nonce, userid: withingsUserId }),
    bodySchema: z.unknown(),
  });
}

async function requestGrant(parameters: Record<string, string>): Promise<Grant> {
  const body = await sendRequest({
    path: '/v2/oauth2',
    action: 'requesttoken',
    getParameters: () => ({
      client_id: clientId.value(),
      client_secret: clientSecret.value(),
      ...parameters,
    }),
    bodySchema: tokenBodySchema,
  });
  return {
    withingsUserId: String(body.userid),
    tokens: {
      accessToken: body.access_token,
      accessTokenExpiresAt: Date.now() + body.expires_in * 1000,
      refreshToken: body.refresh_token,
    },
  };
}

function signAction(action: string, value: string): Record<string, string> {
  const signature = createHmac('sha256', clientSecret.value())
    .update([action, clientId.value(), value].join(','))
    .digest('hex');
  return { client_id: clientId.value(), signature };
}
