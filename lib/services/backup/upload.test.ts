import { damageSamples } from '@/dev/scenarios/faults';
import { getRecordingPath } from '@/lib/backup/format';
import { enqueueChange } from '@/lib/backup/queue';
import { createMemoryAccount } from '@/tests/support/backup/memoryAccount';
import {
  countPendingChanges,
  createShortEcgs,
  getNotes,
  listVisibleIds,
  NOTES,
  readUserData,
} from '@/tests/support/backup/phone';

import { syncBackup } from './syncBackup';
import { importRecordings } from '../import/importRecordings';
import { saveNotes } from '../notes';

test('an import after sign-up is queued and uploaded', async () => {
  const { phone, restoreNewPhone } = await createMemoryAccount([]);
  phone.healthStore.recordings = createShortEcgs(3);
  await importRecordings(phone);
  expect(await countPendingChanges(phone)).toBe(3);

  await syncBackup(phone);

  expect(await listVisibleIds(await restoreNewPhone())).toHaveLength(3);
});

test('a change that cannot be queued is not committed', async () => {
  const { phone, recordingId } = await createMemoryAccount();
  jest.spyOn(phone.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(saveNotes(phone, { recordingId, notes: NOTES })).rejects.toThrow('ENOSPC');

  expect(await getNotes(phone, recordingId)).toBe('');
});

test('an entry whose change was never committed uploads nothing', async () => {
  const { phone, recordingId } = await createMemoryAccount();
  const commitWrites = jest.spyOn(phone.cloud.documents, 'commitWrites');
  await enqueueChange(phone.keyValueStore, recordingId);
  await enqueueChange(phone.keyValueStore, 'an-id-that-was-rolled-back');

  await syncBackup(phone);

  expect(commitWrites).not.toHaveBeenCalled();
  expect(await countPendingChanges(phone)).toBe(0);
});

test('a queue that has lost a page is rebuilt from the database', async () => {
  const { phone, recordingId, restoreNewPhone } = await createMemoryAccount();
  await saveNotes(phone, { recordingId, notes: NOTES });
  const [pageKey] = [...phone.keyValueStore.items].find(([, json]) => json.includes(recordingId))!;
  await phone.keyValueStore.removeItem(pageKey);

  await syncBackup(phone);

  expect(await getNotes(await restoreNewPhone(), recordingId)).toBe(NOTES);
});

test('two syncs at once upload every recording', async () => {
  const { phone, restoreNewPhone } = await createMemoryAccount([]);
  phone.healthStore.recordings = createShortEcgs(25);
  await importRecordings(phone);

  await Promise.all([syncBackup(phone), syncBackup(phone)]);

  expect(await listVisibleIds(await restoreNewPhone())).toHaveLength(25);
});

test('damaged local samples are replaced from the backup instead of overwriting it', async () => {
  const { phone, recordingId, restoreNewPhone } = await createMemoryAccount();
  await saveNotes(phone, { recordingId, notes: NOTES });
  const expected = await readUserData(phone);
  await damageSamples(phone, recordingId);

  await syncBackup(phone);

  expect(await readUserData(phone)).toEqual(expected);
  expect(await readUserData(await restoreNewPhone())).toEqual(expected);
});

test('a document of a later format version is not overwritten', async () => {
  const { phone, uid, backend, recordingId } = await createMemoryAccount();
  const path = getRecordingPath(uid, recordingId);
  backend.documentsByPath.set(path, { formatVersion: 2, revision: 2 });
  await saveNotes(phone, { recordingId, notes: NOTES });

  await expect(syncBackup(phone)).rejects.toMatchObject({ reason: 'updateRequired' });

  expect(backend.documentsByPath.get(path)).toEqual({ formatVersion: 2, revision: 2 });
});
