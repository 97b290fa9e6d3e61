import { importRecordings } from '@/lib/services/import/importRecordings';
import { connectWithings } from '@/lib/services/withings/connectWithings';
import { disconnectWithings } from '@/lib/services/withings/disconnectWithings';
import { updateWithingsOwner } from '@/lib/services/withings/linkOwner';
import { getTransferKey } from '@/lib/services/withings/transferKey';
import { createCredentials } from '@/tests/support/backup/phone';
import { createEmulatorCloud } from '@/tests/support/emulatorCloud';
import { createFunctionsClient, readServerLink } from '@/tests/support/withings/functionsClient';
import { createMockAccount } from '@/tests/support/withings/mockAccount';
import {
  createConnectedPhone,
  createPhone,
  getLinkState,
  listWithingsRecordings,
} from '@/tests/support/withings/phone';

async function registerAccount() {
  const credentials = createCredentials();
  await createEmulatorCloud().auth.signUp(credentials);
  return credentials;
}

async function createSignedInPhone() {
  const connected = await createConnectedPhone();
  const credentials = createCredentials();
  await connected.phone.cloud.auth.signUp(credentials);
  await updateWithingsOwner(connected.phone);
  return { ...connected, credentials };
}

async function createExpiredPhone() {
  const connected = await createConnectedPhone();
  await connected.account.update({ revokeAccess: true });
  await importRecordings(connected.phone);
  return connected;
}

async function countNewImports(phone) {
  return (await importRecordings(phone)).importedIds.length;
}

describe('connecting', () => {
  test('uses an anonymous user while signed out', async () => {
    const phone = await createPhone(await createMockAccount());

    expect(await connectWithings(phone)).toBe('connected');
    expect(await phone.cloud.auth.getUser()).toMatchObject({ isAnonymous: true });
  });

  test('stays disconnected when the user declines', async () => {
    const account = await createMockAccount();
    const phone = await createPhone(account);
    phone.authBrowser.openAuthSession = (url) => account.completeConsent(url, 'deny');

    expect(await connectWithings(phone)).toBe('denied');
    expect(await getLinkState(phone)).toBe('disconnected');
  });

  test('the link expires when access is removed at Withings', async () => {
    const { phone } = await createExpiredPhone();

    expect(await getLinkState(phone)).toBe('expired');
  });

  test('reconnecting an expired link resumes syncing', async () => {
    const { phone } = await createExpiredPhone();

    await connectWithings(phone);

    expect(await countNewImports(phone)).toBe(2);
  });
});

describe('disconnecting', () => {
  test('deletes the tokens', async () => {
    const { phone, uid } = await createConnectedPhone();

    await disconnectWithings(phone);

    expect(await readServerLink(uid)).toBeUndefined();
    expect(await getLinkState(phone)).toBe('disconnected');
  });

  test('keeps the imported recordings', async () => {
    const { phone } = await createConnectedPhone();
    await importRecordings(phone);

    await disconnectWithings(phone);

    expect(await listWithingsRecordings(phone)).toHaveLength(2);
  });

  test('during a sync does not mark the link expired', async () => {
    const { phone } = await createConnectedPhone();
    const { downloadRecordings } = phone.cloud.withings;
    phone.cloud.withings.downloadRecordings = async (headers) => {
      await disconnectWithings(phone);
      return downloadRecordings(headers);
    };

    await importRecordings(phone);

    expect(await getLinkState(phone)).toBe('disconnected');
  });
});

describe('signing up', () => {
  test('keeps the link', async () => {
    const { phone } = await createSignedInPhone();

    expect(await countNewImports(phone)).toBe(2);
  });

  test('invalidates the transfer key', async () => {
    const { phone } = await createConnectedPhone();
    const transferKey = await getTransferKey(phone);
    await phone.cloud.auth.signUp(createCredentials());
    const otherClient = await createFunctionsClient();

    expect(await otherClient.api.claimLink(transferKey)).toBe('revoked');
  });
});

describe('signing in', () => {
  test("moves the anonymous user's link to the account", async () => {
    const { phone, uid: anonymousUid } = await createConnectedPhone();
    const { uid } = await phone.cloud.auth.signIn(await registerAccount());

    await updateWithingsOwner(phone);

    expect(await readServerLink(anonymousUid)).toBeUndefined();
    expect(await readServerLink(uid)).toHaveProperty('tokens.refreshToken');
  });

  test('deletes the anonymous user whose link has moved', async () => {
    const anonymousClient = await createFunctionsClient();
    await anonymousClient.connectAccount(await createMockAccount());

    await (await createFunctionsClient()).api.claimLink(anonymousClient.transferKey);

    await expect(anonymousClient.auth.currentUser.reload()).rejects.toMatchObject({
      code: 'auth/user-token-expired',
    });
  });

  test('repeats a failed move at the next sync', async () => {
    const { phone } = await createConnectedPhone();
    await phone.cloud.auth.signIn(await registerAccount());
    jest.spyOn(phone.cloud.withings, 'claimLink').mockRejectedValueOnce(new Error('timeout'));
    await expect(updateWithingsOwner(phone)).rejects.toThrow('timeout');

    expect(await countNewImports(phone)).toBe(2);
  });

  test('with a wrong password keeps the link', async () => {
    const { phone } = await createConnectedPhone();
    const credentials = { ...(await registerAccount()), password: 'not the password' };
    await expect(phone.cloud.auth.signIn(credentials)).rejects.toMatchObject({
      reason: 'invalidCredentials',
    });

    expect(await countNewImports(phone)).toBe(2);
  });

  test("on another phone uses the account's link", async () => {
    const { account, credentials } = await createSignedInPhone();
    const otherPhone = await createPhone(account);

    await otherPhone.cloud.auth.signIn(credentials);

    expect(await countNewImports(otherPhone)).toBe(2);
  });

  test("with an expired link keeps the account's working link", async () => {
    const { credentials } = await createSignedInPhone();
    const { phone } = await createExpiredPhone();

    await phone.cloud.auth.signIn(credentials);

    expect(await countNewImports(phone)).toBe(2);
  });
});

describe('signing out', () => {
  test('stops syncing on this phone', async () => {
    const { phone } = await createSignedInPhone();

    await phone.cloud.auth.signOut();

    expect(await countNewImports(phone)).toBe(0);
    expect(await getLinkState(phone)).toBe('disconnected');
  });

  test('leaves the link with the account for the next sign-in', async () => {
    const { phone, credentials } = await createSignedInPhone();
    await phone.cloud.auth.signOut();
    await updateWithingsOwner(phone);

    await phone.cloud.auth.signIn(credentials);

    expect(await countNewImports(phone)).toBe(2);
  });

  test('does not pass the link to the next account on the phone', async () => {
    const { phone } = await createSignedInPhone();
    await phone.cloud.auth.signOut();

    await phone.cloud.auth.signIn(await registerAccount());

    expect(await countNewImports(phone)).toBe(0);
  });

  test('before the link has moved gives it a new anonymous owner', async () => {
    const { phone, uid: anonymousUid } = await createConnectedPhone();
    await phone.cloud.auth.signIn(await registerAccount());
    await phone.cloud.auth.signOut();

    await updateWithingsOwner(phone);

    expect(await readServerLink(anonymousUid)).toBeUndefined();
    expect(await getLinkState(phone)).toBe('connected');
  });
});
