import { millisecondsInMinute } from 'date-fns/constants';

import { PERSON } from '@/dev/scenarios/seed';
import { syncBackup } from '@/lib/services/backup/syncBackup';
import {
  deleteRecording,
  listDeletedRecordings,
  PURGE_DELAY_MS,
  purgeDeletedRecordings,
  undeleteRecording,
} from '@/lib/services/deletion';
import { importRecordings } from '@/lib/services/import/importRecordings';
import { saveNotes } from '@/lib/services/notes';
import { getProfile, updateProfile } from '@/lib/services/profile';
import { getRecordingDetail } from '@/lib/services/recordingQueries';
import { listServerDocuments } from '@/tests/support/backup/emulatorServer';
import {
  createBackedUpAccount,
  editEverything,
  getNotes,
  listVisibleIds,
  NOTES,
  purgeRecording,
  readUserData,
  runBeforeNextCommit,
  setQtcMax,
} from '@/tests/support/backup/phone';
import { createEcgFixture, getAnalysis, setQtMs } from '@/tests/support/dependencies';
import { createEmulatorCloud } from '@/tests/support/emulatorCloud';

/** Both phones hold the recording. The clock of `laterPhone` is a minute ahead. */
async function createTwoPhones() {
  const account = await createBackedUpAccount(createEmulatorCloud);
  const laterPhone = await account.restoreNewPhone();
  laterPhone.clock.now += millisecondsInMinute;
  return { ...account, laterPhone };
}

test('a phone that imported the same ECG first gets no duplicate and loses no edit', async () => {
  const { phone, recordingId, signInNewPhone } = await createBackedUpAccount(createEmulatorCloud);
  await saveNotes(phone, { recordingId, notes: NOTES });
  await syncBackup(phone);
  const newPhone = await signInNewPhone([createEcgFixture()]);
  await setQtMs(newPhone, recordingId, 430);

  await syncBackup(newPhone);
  await syncBackup(phone, { repeatsRestore: true });

  expect(await listVisibleIds(newPhone)).toEqual([recordingId]);
  expect(await getNotes(newPhone, recordingId)).toBe(NOTES);
  expect(await getAnalysis(newPhone, recordingId)).toMatchObject({ qtMs: 430, edited: true });
  expect(await readUserData(phone)).toEqual(await readUserData(newPhone));
});

test('a fresh import and default settings leave the backup unchanged', async () => {
  const { phone, uid, recordingId, signInNewPhone } =
    await createBackedUpAccount(createEmulatorCloud);
  await editEverything(phone, recordingId);
  await syncBackup(phone);
  const expected = await listServerDocuments(uid);

  await syncBackup(await signInNewPhone([createEcgFixture()]));

  expect(await listServerDocuments(uid)).toEqual(expected);
});

test('the later note wins, even when the earlier one is uploaded last', async () => {
  const { phone, laterPhone, recordingId, restoreNewPhone } = await createTwoPhones();
  await saveNotes(phone, { recordingId, notes: 'earlier' });
  await saveNotes(laterPhone, { recordingId, notes: 'later' });

  await syncBackup(laterPhone);
  await syncBackup(phone);

  expect(await getNotes(phone, recordingId)).toBe('later');
  expect(await getNotes(await restoreNewPhone(), recordingId)).toBe('later');
});

test('edits replace those that came from a phone whose clock is ahead', async () => {
  const { phone, laterPhone, recordingId, restoreNewPhone } = await createTwoPhones();
  await editEverything(laterPhone, recordingId);
  await deleteRecording(laterPhone, recordingId);
  await syncBackup(laterPhone);
  await syncBackup(phone, { repeatsRestore: true });

  await undeleteRecording(phone, recordingId);
  await saveNotes(phone, { recordingId, notes: 'A correction' });
  await setQtMs(phone, recordingId, 410);
  await updateProfile(phone, { name: 'Maria Adler' });
  await setQtcMax(phone, 450);
  const expected = await readUserData(phone);
  await syncBackup(phone);

  expect(await readUserData(await restoreNewPhone())).toEqual(expected);
});

test('profile fields merge one by one', async () => {
  const { phone, laterPhone, restoreNewPhone } = await createTwoPhones();
  await updateProfile(phone, { name: PERSON.name });
  await updateProfile(laterPhone, { qtcFormula: 'bazett' });

  await syncBackup(phone);
  await syncBackup(laterPhone);

  expect(await getProfile(await restoreNewPhone())).toMatchObject({
    name: PERSON.name,
    qtcFormula: 'bazett',
  });
});

test('a write between the read and the commit of an upload is merged', async () => {
  const { phone, laterPhone, recordingId, restoreNewPhone } = await createTwoPhones();
  await saveNotes(phone, { recordingId, notes: NOTES });
  await setQtMs(laterPhone, recordingId, 430);
  runBeforeNextCommit(phone, () => syncBackup(laterPhone));

  await syncBackup(phone);

  expect(await getRecordingDetail(await restoreNewPhone(), recordingId)).toMatchObject({
    recording: { notes: NOTES },
    analysis: { qtMs: 430 },
  });
});

test('a deletion wins over a later edit', async () => {
  const { phone, laterPhone, recordingId, restoreNewPhone } = await createTwoPhones();
  await deleteRecording(phone, recordingId);
  await saveNotes(laterPhone, { recordingId, notes: NOTES });

  await syncBackup(phone);
  await syncBackup(laterPhone);

  expect(await listVisibleIds(laterPhone)).toEqual([]);
  expect(await listDeletedRecordings(await restoreNewPhone())).toMatchObject([{ notes: NOTES }]);
});

test('a purged recording stays deleted when a stale phone uploads it', async () => {
  const { phone, laterPhone, recordingId, restoreNewPhone } = await createTwoPhones();
  await purgeRecording(phone, recordingId);
  await syncBackup(phone);
  await saveNotes(laterPhone, { recordingId, notes: NOTES });

  await syncBackup(laterPhone);

  const expected = { recordings: [{ tombstone: { id: recordingId }, samplesHash: null }] };
  expect(await readUserData(laterPhone)).toMatchObject(expected);
  expect(await readUserData(await restoreNewPhone())).toMatchObject(expected);
});

test('a new phone does not import a purged recording again', async () => {
  const { phone, recordingId, restoreNewPhone } = await createBackedUpAccount(createEmulatorCloud);
  await purgeRecording(phone, recordingId);
  await syncBackup(phone);
  const newPhone = await restoreNewPhone();
  newPhone.healthStore.recordings = phone.healthStore.recordings;

  expect((await importRecordings(newPhone)).importedIds).toEqual([]);
});

test('an undelete survives the purge of a phone that never learned of it', async () => {
  const { phone, laterPhone, recordingId } = await createTwoPhones();
  await deleteRecording(phone, recordingId);
  await syncBackup(phone);
  await syncBackup(laterPhone, { repeatsRestore: true });
  await undeleteRecording(laterPhone, recordingId);
  await syncBackup(laterPhone);

  phone.clock.now += PURGE_DELAY_MS;
  await purgeDeletedRecordings(phone);
  await syncBackup(phone);

  expect(await listVisibleIds(phone)).toEqual([recordingId]);
  expect(await readUserData(phone)).toEqual(await readUserData(laterPhone));
});
