import { PERSON } from '@/dev/scenarios/seed';
import { createRecoveryCode } from '@/lib/backup/recoveryCode';
import { getAccountStatus } from '@/lib/services/account/accountStatus';
import { signIn, signOut } from '@/lib/services/account/authentication';
import { saveRecoveryCode } from '@/lib/services/account/saveRecoveryCode';
import { startNewBackup, unlockWithRecoveryCode } from '@/lib/services/account/unlock';
import { syncBackup } from '@/lib/services/backup/syncBackup';
import { updateProfile } from '@/lib/services/profile';
import { listServerDocuments, resetPassword } from '@/tests/support/backup/emulatorServer';
import {
  createBackedUpAccount,
  createPhone,
  listVisibleIds,
  runBeforeNextCommit,
} from '@/tests/support/backup/phone';
import { createEcgFixture } from '@/tests/support/dependencies';
import { createEmulatorCloud } from '@/tests/support/emulatorCloud';

/** `lockedPhone` has signed in with the new password and lacks the key. */
async function createResetAccount() {
  const account = await createBackedUpAccount(createEmulatorCloud);
  const lockedPhone = await createPhone(createEmulatorCloud(), [createEcgFixture({ seed: 2 })]);
  await resetPassword(lockedPhone, account.credentials);
  await signIn(lockedPhone, account.credentials);
  return { ...account, lockedPhone, password: account.credentials.password };
}

describe('after a password reset', () => {
  test('a phone without the key changes nothing on the server', async () => {
    const { lockedPhone, uid } = await createResetAccount();
    const expected = await listServerDocuments(uid);

    await syncBackup(lockedPhone);

    expect(await getAccountStatus(lockedPhone)).toMatchObject({ state: 'locked' });
    expect(await listServerDocuments(uid)).toEqual(expected);
  });

  test('a phone that has the key wraps it with the new password', async () => {
    const { phone, credentials, recordingId, restoreNewPhone } = await createResetAccount();
    await signOut(phone);

    expect(await signIn(phone, credentials)).toBe('unlocked');

    expect(await listVisibleIds(await restoreNewPhone())).toEqual([recordingId]);
  });

  test('the recovery code is needed only once', async () => {
    const account = await createResetAccount();

    await unlockWithRecoveryCode(account.lockedPhone, account);

    expect(await listVisibleIds(await account.restoreNewPhone())).toEqual([account.recordingId]);
  });

  test('only the latest recovery code opens the backup', async () => {
    const { phone, lockedPhone, recoveryCode, password } = await createResetAccount();
    const newCode = await createRecoveryCode(phone.cipher);

    await saveRecoveryCode(phone, newCode);

    await expect(
      unlockWithRecoveryCode(lockedPhone, { recoveryCode, password }),
    ).rejects.toMatchObject({ reason: 'invalidRecoveryCode' });
    await expect(
      unlockWithRecoveryCode(lockedPhone, { recoveryCode: newCode, password }),
    ).resolves.toBeUndefined();
  });

  test('a password under 12 characters never wraps the key', async () => {
    const { phone, uid, credentials } = await createBackedUpAccount(createEmulatorCloud);
    const expected = await listServerDocuments(uid);
    await resetPassword(phone, credentials, 'secret');

    await expect(signIn(phone, credentials)).rejects.toMatchObject({ reason: 'shortPassword' });

    expect(await listServerDocuments(uid)).toEqual(expected);
  });
});

describe('a new backup', () => {
  test('deletes the documents that its key cannot open', async () => {
    const { lockedPhone, uid, password } = await createResetAccount();

    await startNewBackup(lockedPhone, password);

    expect(await listServerDocuments(uid)).toMatchObject([
      { name: expect.stringMatching(/backupKey$/) },
    ]);
  });

  test('is not started if another phone has opened the old one meanwhile', async () => {
    const { phone, lockedPhone, credentials, recordingId } = await createResetAccount();
    await signIn(phone, credentials);

    await startNewBackup(lockedPhone, credentials.password);
    await syncBackup(lockedPhone);

    expect(await listVisibleIds(lockedPhone)).toContain(recordingId);
  });

  test('refuses an upload with the old key that was already under way', async () => {
    const { phone, lockedPhone, uid, password } = await createResetAccount();
    await updateProfile(phone, PERSON);
    runBeforeNextCommit(phone, () => startNewBackup(lockedPhone, password));

    await expect(syncBackup(phone)).rejects.toMatchObject({ reason: 'signInRequired' });

    expect(await getAccountStatus(phone)).toMatchObject({ state: 'locked' });
    expect(await listServerDocuments(uid)).toHaveLength(1);
  });

  test('gets all the data of the old phone once that signs in again', async () => {
    const { phone, lockedPhone, credentials, restoreNewPhone } = await createResetAccount();
    await startNewBackup(lockedPhone, credentials.password);
    await syncBackup(lockedPhone);

    await signIn(phone, credentials);
    await syncBackup(phone);

    expect(await listVisibleIds(await restoreNewPhone())).toHaveLength(2);
  });
});
