import { getAccountStatus } from '@/lib/services/account/accountStatus';
import { signUp } from '@/lib/services/account/authentication';
import { deleteCloudData } from '@/lib/services/account/deleteCloudData';
import { syncBackup } from '@/lib/services/backup/syncBackup';
import { saveNotes } from '@/lib/services/notes';
import { openStorage } from '@/lib/services/storage';
import { listServerDocuments } from '@/tests/support/backup/emulatorServer';
import { startFirestoreProxy } from '@/tests/support/backup/firestoreProxy';
import {
  countPendingChanges,
  createBackedUpAccount,
  createCredentials,
  createPhone,
  createShortEcgs,
  getNotes,
  NOTES,
  PASSWORD,
  readUserData,
  runBeforeNextCommit,
} from '@/tests/support/backup/phone';

let proxy: Awaited<ReturnType<typeof startFirestoreProxy>>;

beforeEach(async () => {
  proxy = await startFirestoreProxy();
});

afterEach(() => proxy.stop());

async function createQueuedNote() {
  const account = await createBackedUpAccount(proxy.createCloud);
  await saveNotes(account.phone, { recordingId: account.recordingId, notes: NOTES });
  return account;
}

test.each([
  ['dropRequest', 'offline'],
  ['dropResponse', 'offline'],
  ['refuse', 'refused'],
  ['stall', 'timeout'],
] as const)(
  'an upload that meets the fault %s keeps its entry for the retry',
  async (fault, reason) => {
    const { phone, recordingId, restoreNewPhone } = await createQueuedNote();
    proxy.faults.set('commit', fault);
    await expect(syncBackup(phone)).rejects.toMatchObject({ reason });
    expect(await countPendingChanges(phone)).toBe(1);

    proxy.faults.clear();
    await syncBackup(phone);

    expect(await countPendingChanges(phone)).toBe(0);
    expect(await getNotes(await restoreNewPhone(), recordingId)).toBe(NOTES);
  },
);

test('a restart in the middle of an upload loses nothing', async () => {
  const { phone, recordingId, restoreNewPhone } = await createQueuedNote();
  await new Promise((onCommit) => {
    runBeforeNextCommit(phone, () => new Promise(() => onCommit(null)));
    void syncBackup(phone);
  });

  await syncBackup({ ...phone, ...(await openStorage(phone)) });

  expect(await getNotes(await restoreNewPhone(), recordingId)).toBe(NOTES);
});

test('an edit during the upload of the same recording is uploaded too', async () => {
  const { phone, recordingId, restoreNewPhone } = await createQueuedNote();
  runBeforeNextCommit(phone, () => saveNotes(phone, { recordingId, notes: 'Edited meanwhile' }));

  await syncBackup(phone);

  expect(await getNotes(await restoreNewPhone(), recordingId)).toBe('Edited meanwhile');
});

test.each(['batchGet', 'runAggregationQuery', 'runQuery'])(
  'a restore that loses the connection at %s reports an error, not an empty backup',
  async (rpcName) => {
    const account = await createBackedUpAccount(proxy.createCloud);
    const newPhone = await account.signInNewPhone();
    proxy.faults.set(rpcName, 'dropRequest');

    await expect(syncBackup(newPhone)).rejects.toMatchObject({ reason: 'offline' });

    expect(await getAccountStatus(newPhone)).toMatchObject({
      backedUpAt: null,
      restore: { completedAt: null },
    });
  },
);

test('an interrupted restore resumes after its last complete page', async () => {
  const account = await createBackedUpAccount(proxy.createCloud, createShortEcgs(15));
  const newPhone = await account.signInNewPhone();
  const interruptedSync = syncBackup(newPhone, {
    onProgress: ({ completedCount }) =>
      completedCount > 0 && proxy.faults.set('runQuery', 'dropRequest'),
  });
  await expect(interruptedSync).rejects.toMatchObject({ reason: 'offline' });
  proxy.faults.clear();
  const onProgress = jest.fn();

  await syncBackup(newPhone, { onProgress });

  expect(onProgress).toHaveBeenNthCalledWith(1, {
    phase: 'restore',
    completedCount: 10,
    totalCount: 15,
  });
  expect(await readUserData(newPhone)).toEqual(await readUserData(account.phone));
});

test.each(['dropRequest', 'dropResponse'] as const)(
  'a sign-up whose key meets the fault %s can be repeated',
  async (fault) => {
    const phone = await createPhone(proxy.createCloud());
    const credentials = createCredentials();
    proxy.faults.set('commit', fault);
    await expect(signUp(phone, credentials)).rejects.toMatchObject({ reason: 'offline' });
    proxy.faults.clear();

    await signUp(phone, credentials);

    expect(await getAccountStatus(phone)).toMatchObject({
      state: 'active',
      hasRecoveryCode: false,
    });
  },
);

test('an interrupted "Delete cloud data" can be repeated', async () => {
  const { phone, uid } = await createBackedUpAccount(proxy.createCloud);
  proxy.faults.set('runQuery', 'dropRequest');
  await expect(deleteCloudData(phone, PASSWORD)).rejects.toMatchObject({ reason: 'offline' });
  proxy.faults.clear();

  await deleteCloudData(phone, PASSWORD);

  expect(await listServerDocuments(uid)).toEqual([]);
});
