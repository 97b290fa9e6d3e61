import { PERSON } from '@/dev/scenarios/seed';
import { getAccountStatus } from '@/lib/services/account/accountStatus';
import { signIn, signOut, signUp } from '@/lib/services/account/authentication';
import { deleteCloudData } from '@/lib/services/account/deleteCloudData';
import { grantUploadConsent, syncBackup } from '@/lib/services/backup/syncBackup';
import { saveNotes } from '@/lib/services/notes';
import { updateProfile } from '@/lib/services/profile';
import { hasServerUser, listServerDocuments } from '@/tests/support/backup/emulatorServer';
import {
  CHUNKED_ECG,
  createBackedUpAccount,
  createCredentials,
  createPhone,
  createShortEcgs,
  getNotes,
  listVisibleIds,
  NOTES,
  PASSWORD,
  readUserData,
  runBeforeNextCommit,
  setQtcMax,
} from '@/tests/support/backup/phone';
import { createEcgFixture } from '@/tests/support/dependencies';
import { createEmulatorCloud } from '@/tests/support/emulatorCloud';
import { readServerLink } from '@/tests/support/withings/functionsClient';
import { createConnectedPhone } from '@/tests/support/withings/phone';

describe('signing in', () => {
  test('accepts an address with capitals and a trailing space', async () => {
    const { phone, credentials } = await createBackedUpAccount(createEmulatorCloud, []);
    await signOut(phone);

    await signIn(phone, { ...credentials, email: `${credentials.email.toUpperCase()} ` });

    expect(await getAccountStatus(phone)).toMatchObject({
      state: 'active',
      email: credentials.email,
    });
  });

  test('gives one reason for a wrong password and an unknown address', async () => {
    const { phone, credentials } = await createBackedUpAccount(createEmulatorCloud, []);
    const expected = { reason: 'invalidCredentials' };

    await expect(signIn(phone, { ...credentials, password: 'wrong' })).rejects.toMatchObject(
      expected,
    );
    await expect(signIn(phone, createCredentials())).rejects.toMatchObject(expected);
  });

  test('uploads the changes that were made while signed out', async () => {
    const { phone, credentials, recordingId, restoreNewPhone } =
      await createBackedUpAccount(createEmulatorCloud);
    await signOut(phone);
    await saveNotes(phone, { recordingId, notes: NOTES });

    await signIn(phone, credentials);
    await syncBackup(phone);

    expect(await getNotes(await restoreNewPhone(), recordingId)).toBe(NOTES);
  });
});

describe('signing up', () => {
  test('rejects an address that has an account', async () => {
    const { phone, credentials } = await createBackedUpAccount(createEmulatorCloud, []);
    await signOut(phone);

    await expect(signUp(phone, credentials)).rejects.toMatchObject({ reason: 'emailInUse' });
  });

  test('turns the anonymous user into an account that can back up', async () => {
    const phone = await createPhone(createEmulatorCloud(), [createEcgFixture()]);
    const { uid } = await phone.cloud.auth.signInAnonymously();
    expect(await getAccountStatus(phone)).toEqual({ state: 'signedOut' });

    await signUp(phone, createCredentials());
    await syncBackup(phone);

    expect(await listServerDocuments(uid)).toHaveLength(2);
  });
});

describe('another account on the same phone', () => {
  async function switchAccount() {
    const { phone, recordingId } = await createBackedUpAccount(createEmulatorCloud);
    const otherAccount = await createBackedUpAccount(createEmulatorCloud, []);
    await signOut(phone);
    await signIn(phone, otherAccount.credentials);
    return { phone, recordingId, otherAccount };
  }

  test('receives nothing without consent', async () => {
    const { phone, otherAccount } = await switchAccount();

    await syncBackup(phone);

    expect(await getAccountStatus(phone)).toMatchObject({ state: 'consentRequired' });
    expect(await listVisibleIds(await otherAccount.restoreNewPhone())).toEqual([]);
  });

  test('receives the whole history after consent', async () => {
    const { phone, recordingId, otherAccount } = await switchAccount();

    await grantUploadConsent(phone);
    await syncBackup(phone);

    expect(await listVisibleIds(await otherAccount.restoreNewPhone())).toEqual([recordingId]);
  });
});

describe('"Delete cloud data"', () => {
  test('leaves no document, chunk or user', async () => {
    const { phone, uid } = await createBackedUpAccount(createEmulatorCloud, [
      CHUNKED_ECG,
      ...createShortEcgs(12),
    ]);
    await updateProfile(phone, PERSON);
    await setQtcMax(phone, 480);
    await syncBackup(phone);
    expect(await listServerDocuments(uid)).toHaveLength(18);

    await deleteCloudData(phone, PASSWORD);

    expect(await listServerDocuments(uid)).toEqual([]);
    expect(await hasServerUser(uid)).toBe(false);
  });

  test('leaves no Withings tokens', async () => {
    const { phone, uid } = await createConnectedPhone();
    await signUp(phone, createCredentials());
    expect(await readServerLink(uid)).toBeDefined();

    await deleteCloudData(phone, PASSWORD);

    expect(await readServerLink(uid)).toBeUndefined();
  });

  test('keeps the local data', async () => {
    const { phone } = await createBackedUpAccount(createEmulatorCloud);
    const expected = await readUserData(phone);

    await deleteCloudData(phone, PASSWORD);

    expect(await readUserData(phone)).toEqual(expected);
    expect(await getAccountStatus(phone)).toEqual({ state: 'signedOut' });
  });

  test('deletes nothing with a wrong password', async () => {
    const { phone, uid } = await createBackedUpAccount(createEmulatorCloud);

    await expect(deleteCloudData(phone, 'wrong')).rejects.toMatchObject({
      reason: 'invalidCredentials',
    });

    expect(await listServerDocuments(uid)).toHaveLength(2);
    expect(await hasServerUser(uid)).toBe(true);
  });

  test('is not undone by an upload that another phone has under way', async () => {
    const { phone, uid, restoreNewPhone } = await createBackedUpAccount(createEmulatorCloud);
    const otherPhone = await restoreNewPhone();
    await updateProfile(otherPhone, PERSON);
    runBeforeNextCommit(otherPhone, () => deleteCloudData(phone, PASSWORD));

    await expect(syncBackup(otherPhone)).rejects.toMatchObject({ reason: 'signInRequired' });

    expect(await listServerDocuments(uid)).toEqual([]);
  });
});
