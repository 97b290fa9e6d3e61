import { updateDoc } from 'firebase/firestore/lite';

import { RETURN_URL } from '@/dev/standIns/withingsApi';
import { createFunctionsClient, getServerDocument } from '@/tests/support/withings/functionsClient';
import { createMockAccount, getRedirectUrl } from '@/tests/support/withings/mockAccount';

let client;
let account;

beforeEach(async () => {
  client = await createFunctionsClient();
  account = await createMockAccount();
});

function expireAuthorization() {
  const reference = getServerDocument('withingsAuthorizations', client.uid);
  return updateDoc(reference, { expiresAt: new Date(0) });
}

function finishAuthorization(ticket, { api, transferKey } = client) {
  return api.finishAuthorization(ticket, transferKey);
}

test('creates a link after consent', async () => {
  await client.connectAccount(account);

  expect(await client.api.claimLink(null)).toBe('connected');
});

test('answers the HEAD request with which Withings checks the callback URL', async () => {
  const authorizationUrl = new URL(await client.api.startAuthorization(RETURN_URL));

  const response = await fetch(authorizationUrl.searchParams.get('redirect_uri'), {
    method: 'HEAD',
  });

  expect(response.status).toBe(200);
});

test('returns to the app with a ticket and without the authorization code', async () => {
  const endUrl = await account.completeConsent(await client.api.startAuthorization(RETURN_URL));

  expect(endUrl).toMatch(new RegExp(`^${RETURN_URL}\\?ticket=[\\da-f-]{36}$`));
});

test('returns to the app with an error when the user declines', async () => {
  const authorizationUrl = await client.api.startAuthorization(RETURN_URL);

  expect(await account.completeConsent(authorizationUrl, 'deny')).toBe(
    `${RETURN_URL}?error=denied`,
  );
});

test('rejects a return URL with a scheme that is not configured', async () => {
  await expect(client.api.startAuthorization('otherapp://callback')).rejects.toMatchObject({
    cause: { code: 'functions/invalid-argument' },
  });
});

test('accepts a state only once', async () => {
  const callbackUrl = await account.submitConsent(await client.api.startAuthorization(RETURN_URL));
  await getRedirectUrl(callbackUrl);

  const response = await fetch(callbackUrl, { redirect: 'manual' });

  expect(response.status).toBe(400);
});

test('rejects an expired state', async () => {
  const authorizationUrl = await client.api.startAuthorization(RETURN_URL);
  await expireAuthorization();

  expect(await account.completeConsent(authorizationUrl)).toBe(`${RETURN_URL}?error=expired`);
});

test('accepts a ticket only once', async () => {
  const ticket = await client.requestTicket(account);
  await finishAuthorization(ticket);

  await expect(finishAuthorization(ticket)).rejects.toMatchObject({
    reason: 'authorizationInvalid',
  });
});

test('rejects an expired ticket', async () => {
  const ticket = await client.requestTicket(account);
  await expireAuthorization();

  await expect(finishAuthorization(ticket)).rejects.toMatchObject({
    reason: 'authorizationInvalid',
  });
});

test('rejects a ticket that was issued to another uid', async () => {
  const otherClient = await createFunctionsClient();
  await otherClient.requestTicket(await createMockAccount());
  const ticket = await client.requestTicket(account);

  await expect(finishAuthorization(ticket, otherClient)).rejects.toMatchObject({
    reason: 'authorizationInvalid',
  });
});

test('creates no link when the authorization code has expired', async () => {
  const ticket = await client.requestTicket(account);
  await account.update({ expireCodes: true });

  await expect(finishAuthorization(ticket)).rejects.toMatchObject({ reason: 'unavailable' });
  expect(await client.api.claimLink(null)).toBe('revoked');
});
