import { getRecordingPath } from '@/lib/backup/format';
import { getAccountStatus } from '@/lib/services/account/accountStatus';
import { signIn } from '@/lib/services/account/authentication';
import { unlockWithRecoveryCode } from '@/lib/services/account/unlock';
import { listAlerts } from '@/lib/services/alerts';
import { syncBackup } from '@/lib/services/backup/syncBackup';
import { deleteRecording } from '@/lib/services/deletion';
import { notifyFlaggedRecordings } from '@/lib/services/notifications';
import { archiveStorage, openStorage } from '@/lib/services/storage';
import {
  listServerDocuments,
  overwriteServerField,
  resetPassword,
} from '@/tests/support/backup/emulatorServer';
import {
  CHUNKED_ECG,
  createBackedUpAccount,
  createPhone,
  createShortEcgs,
  editEverything,
  getNotes,
  listVisibleIds,
  NOTES,
  purgeRecording,
  readUserData,
} from '@/tests/support/backup/phone';
import { createEcgFixture } from '@/tests/support/dependencies';
import { createEmulatorCloud } from '@/tests/support/emulatorCloud';

describe('a second phone with an empty key store', () => {
  test('restores samples, edits, notes, profile and thresholds with the password alone', async () => {
    const account = await createBackedUpAccount(createEmulatorCloud);
    await editEverything(account.phone, account.recordingId);
    await syncBackup(account.phone);

    const newPhone = await account.restoreNewPhone();

    expect(newPhone.deviceKey).not.toEqual(account.phone.deviceKey);
    expect(await getNotes(newPhone, account.recordingId)).toBe(NOTES);
    expect(await readUserData(newPhone)).toEqual(await readUserData(account.phone));
  });

  test('restores with the recovery code after a password reset', async () => {
    const { phone, recordingId, credentials, recoveryCode } =
      await createBackedUpAccount(createEmulatorCloud);
    await editEverything(phone, recordingId);
    await syncBackup(phone);
    const newPhone = await createPhone(createEmulatorCloud());
    await resetPassword(newPhone, credentials);

    expect(await signIn(newPhone, credentials)).toBe('recoveryCodeRequired');
    await unlockWithRecoveryCode(newPhone, { recoveryCode, password: credentials.password });
    await syncBackup(newPhone);

    expect(await readUserData(newPhone)).toEqual(await readUserData(phone));
  });

  test('restores a recording that exceeds the document limit', async () => {
    const account = await createBackedUpAccount(createEmulatorCloud, [CHUNKED_ECG]);

    const newPhone = await account.restoreNewPhone();

    expect(await countChunks(account.uid)).toBe(2);
    expect(await readUserData(newPhone)).toEqual(await readUserData(account.phone));
  });

  test('reports its progress page by page', async () => {
    const account = await createBackedUpAccount(createEmulatorCloud, createShortEcgs(23));
    const newPhone = await account.signInNewPhone();
    const onProgress = jest.fn();

    await syncBackup(newPhone, { onProgress });

    expect(onProgress.mock.calls.flat().filter(({ phase }) => phase === 'restore')).toEqual(
      [0, 10, 20, 23].map((completedCount) => ({
        phase: 'restore',
        completedCount,
        totalCount: 23,
      })),
    );
  });

  test('gets the alerts but no notification', async () => {
    const account = await createBackedUpAccount(createEmulatorCloud, [
      createEcgFixture({ qtMs: 500 }),
    ]);

    const newPhone = await account.restoreNewPhone();
    await notifyFlaggedRecordings(newPhone);

    expect(await listAlerts(newPhone)).not.toEqual([]);
    expect(newPhone.notifier.postedNotifications).toEqual([]);
  });
});

async function countChunks(uid: string) {
  return (await listServerDocuments(uid)).filter(({ name }) => name.includes('/chunks/')).length;
}

test('a purge deletes the chunks of the recording', async () => {
  const { phone, uid, recordingId } = await createBackedUpAccount(createEmulatorCloud, [
    CHUNKED_ECG,
  ]);

  await purgeRecording(phone, recordingId);
  await syncBackup(phone);

  expect(await countChunks(uid)).toBe(0);
});

describe.each(['payload', 'samples', 'chunkCount'])(
  'a document with a damaged %s field',
  (fieldName) => {
    async function createDamagedBackup() {
      const account = await createBackedUpAccount(createEmulatorCloud, createShortEcgs(3));
      await overwriteServerField(
        getRecordingPath(account.uid, account.recordingId),
        fieldName,
        'AAAA',
      );
      return account;
    }

    test('is counted and skipped', async () => {
      const account = await createDamagedBackup();

      const newPhone = await account.restoreNewPhone();

      expect(await listVisibleIds(newPhone)).toHaveLength(2);
      expect(await getAccountStatus(newPhone)).toMatchObject({ restore: { damagedCount: 1 } });
    });

    test('is repaired by a phone that has the recording', async () => {
      const account = await createDamagedBackup();

      await syncBackup(account.phone, { repeatsRestore: true });

      expect(await listVisibleIds(await account.restoreNewPhone())).toHaveLength(3);
    });
  },
);

test('a phone that starts again with an empty database restores and deletes nothing', async () => {
  const { phone, recordingId } = await createBackedUpAccount(createEmulatorCloud);
  await editEverything(phone, recordingId);
  await syncBackup(phone);
  const expected = await readUserData(phone);
  await deleteRecording(phone, recordingId);

  await archiveStorage(phone);
  const restartedPhone = { ...phone, ...(await openStorage(phone)) };
  await syncBackup(restartedPhone);

  expect(await readUserData(restartedPhone)).toEqual(expected);
});
