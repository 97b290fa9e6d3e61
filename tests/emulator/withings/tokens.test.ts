import { updateDoc } from 'firebase/firestore/lite';

import {
  createConnectedClient,
  createFunctionsClient,
  getServerDocument,
  readServerLink,
} from '@/tests/support/withings/functionsClient';
import { createMockAccount } from '@/tests/support/withings/mockAccount';

describe('token refresh', () => {
  test('status 401 causes one refresh and one retry', async () => {
    const { api, account } = await createConnectedClient();
    await account.queueStatuses('list', [401]);

    await api.listHeaders(null);

    expect(await account.getRequestLog()).toEqual([
      'authorization_code',
      'list',
      'refresh_token',
      'list',
    ]);
  });

  test('an access token past its lifetime is refreshed before use', async () => {
    const { api, account, uid } = await createConnectedClient();
    await updateDoc(getServerDocument('withingsLinks', uid), { 'tokens.accessTokenExpiresAt': 0 });

    await api.listHeaders(null);

    expect(await account.getRequestLog()).toEqual(['authorization_code', 'refresh_token', 'list']);
  });

  test('two syncs at once share one refresh', async () => {
    const { api, account } = await createConnectedClient();
    // The emulator starts a worker per concurrent call. Both must be warm for the calls to overlap.
    await Promise.all([api.listHeaders(0), api.listHeaders(1)]);
    await account.update({ expireAccessTokens: true });

    const pages = await Promise.all([api.listHeaders(null), api.listHeaders(null)]);

    expect(pages.map((page) => page.headers.length)).toEqual([2, 2]);
    expect(await account.countRequests('refresh_token')).toBe(1);
  });

  test('a sync waits for the refresh that another sync is still retrying', async () => {
    const { api, account } = await createConnectedClient();
    await account.update({ expireAccessTokens: true });
    await account.queueStatuses('refresh_token', [601]);

    await Promise.all([api.listHeaders(0), api.listHeaders(1)]);

    // The rate-limited attempt and its retry.
    expect(await account.countRequests('refresh_token')).toBe(2);
  });

  test('the rotated refresh token is saved for the next refresh', async () => {
    const { api, account } = await createConnectedClient();
    await account.update({ expireAccessTokens: true });
    await api.listHeaders(null);
    await account.update({ expireAccessTokens: true });

    expect((await api.listHeaders(null)).headers).toHaveLength(2);
  });

  test('the lease of a crashed invocation is taken over when it expires', async () => {
    const { api, account, uid } = await createConnectedClient();
    await account.update({ expireAccessTokens: true });
    await updateDoc(getServerDocument('withingsLinks', uid), {
      refreshLeaseExpiresAt: Date.now() + 1_500,
    });

    expect((await api.listHeaders(null)).headers).toHaveLength(2);
  });

  test('a refresh that fails for another cause keeps the link', async () => {
    const { api, account } = await createConnectedClient();
    await account.update({ expireAccessTokens: true });
    await account.queueStatuses('refresh_token', [503]);

    await expect(api.listHeaders(null)).rejects.toMatchObject({ reason: 'unavailable' });
    expect((await api.listHeaders(null)).headers).toHaveLength(2);
  });
});

describe('expiry', () => {
  test('the link expires when the refresh token is rejected', async () => {
    const { api, account } = await createConnectedClient();
    await account.update({ revokeAccess: true });

    await expect(api.listHeaders(null)).rejects.toMatchObject({ reason: 'linkExpired' });
    expect(await api.claimLink(null)).toBe('expired');
  });

  test('the link expires when the refreshed access token is rejected too', async () => {
    const { api, account } = await createConnectedClient();
    await account.queueStatuses('list', [401, 401]);

    await expect(api.listHeaders(null)).rejects.toMatchObject({ reason: 'linkExpired' });
    expect(await api.claimLink(null)).toBe('expired');
  });
});

describe('revocation', () => {
  test('a disconnect revokes access at Withings', async () => {
    const { api, account } = await createConnectedClient();

    await api.disconnect();

    expect(await account.countRequests('revoke')).toBe(1);
  });

  test('a disconnect deletes the tokens even when the revocation fails', async () => {
    const { api, account, uid } = await createConnectedClient();
    await account.queueStatuses('revoke', [503]);

    await api.disconnect();

    expect(await readServerLink(uid)).toBeUndefined();
  });

  test("a disconnect keeps another user's link to the same Withings account", async () => {
    const { api, account } = await createConnectedClient();
    const otherClient = await createFunctionsClient();
    await otherClient.connectAccount(account);

    await api.disconnect();

    expect((await otherClient.api.listHeaders(null)).headers).toHaveLength(2);
  });

  test('connecting another Withings account revokes the previous one', async () => {
    const { account, connectAccount } = await createConnectedClient();

    await connectAccount(await createMockAccount());

    expect(await account.countRequests('revoke')).toBe(1);
  });
});
