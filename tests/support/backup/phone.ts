import { createHash, randomUUID } from 'node:crypto';

import { range } from 'd3-array';

import { PERSON } from '@/dev/scenarios/seed';
import type { FakeEcg } from '@/dev/standIns/healthStore';
import { countPendingEntries, readQueueHeader } from '@/lib/backup/queue';
import { createRecoveryCode } from '@/lib/backup/recoveryCode';
import { selectAllRecordingIds, selectRecordingPayload } from '@/lib/db/recordingPayloads';
import { signIn, signUp } from '@/lib/services/account/authentication';
import { requireAccount } from '@/lib/services/account/currentAccount';
import { saveRecoveryCode } from '@/lib/services/account/saveRecoveryCode';
import { syncBackup } from '@/lib/services/backup/syncBackup';
import { deleteRecording, PURGE_DELAY_MS, purgeDeletedRecordings } from '@/lib/services/deletion';
import { saveNotes } from '@/lib/services/notes';
import { getProfile, updateProfile } from '@/lib/services/profile';
import { getRecordingDetail, listRecordingSummaries } from '@/lib/services/recordingQueries';
import { loadSamples } from '@/lib/services/samples';
import { getThresholds, saveThresholds } from '@/lib/services/thresholds';
import { NO_FILTERS } from '@/lib/trends/periods';
import type { CloudServices } from '@/types/cloud';
import type { ServiceDependencies } from '@/types/dependencies';

import { createEcgFixture, createImportedHistory, setQtMs } from '../dependencies';

export const PASSWORD = 'correct horse battery';
export const NOTES = 'Started sotalol 80 mg. Schwindel 😵';

/** 1.2 MB of samples, which need two chunks. */
export const CHUNKED_ECG = createEcgFixture({ seed: 99, durationS: 300, sampleRateHz: 1000 });

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: PASSWORD };
}

/** Short recordings, for tests in which only their number matters. */
export function createShortEcgs(count: number) {
  return range(count).map((seed) => createEcgFixture({ seed, durationS: 1 }));
}

export async function createPhone(cloud: CloudServices, healthRecordings: FakeEcg[] = []) {
  const { dependencies, recordingIds } = await createImportedHistory(healthRecordings);
  return { ...dependencies, cloud, recordingIds };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Returns a new account whose first `phone` has imported and backed up `healthRecordings`. */
export async function createBackedUpAccount(
  createCloud: () => CloudServices,
  healthRecordings = [createEcgFixture()],
) {
  const credentials = createCredentials();
  const phone = await createPhone(createCloud(), healthRecordings);
  const recoveryCode = await createRecoveryCode(phone.cipher);
  await signUp(phone, credentials);
  await saveRecoveryCode(phone, recoveryCode);
  await syncBackup(phone);

  /** Returns another phone that has imported `ownRecordings` and signed in, but not synced. */
  async function signInNewPhone(ownRecordings: FakeEcg[] = []) {
    const newPhone = await createPhone(createCloud(), ownRecordings);
    await signIn(newPhone, credentials);
    return newPhone;
  }

  async function restoreNewPhone() {
    const newPhone = await signInNewPhone();
    await syncBackup(newPhone);
    return newPhone;
  }

  const { uid } = await requireAccount(phone);
  const [recordingId] = phone.recordingIds;
  return { phone, uid, credentials, recoveryCode, recordingId, signInNewPhone, restoreNewPhone };
}

export async function setQtcMax(phone: ServiceDependencies, maxMs: number) {
  const thresholds = await getThresholds(phone);
  await saveThresholds(phone, { ...thresholds, QTc: { ...thresholds.QTc, maxMs } });
}

/** Sets a note, markers with an out-of-range QT, the profile, the formula and a threshold. */
export async function editEverything(phone: ServiceDependencies, recordingId: string) {
  await saveNotes(phone, { recordingId, notes: NOTES });
  await setQtMs(phone, recordingId, 487);
  await updateProfile(phone, { ...PERSON, qtcFormula: 'bazett' });
  await setQtcMax(phone, 473);
}

export async function purgeRecording(phone: Phone, recordingId: string) {
  await deleteRecording(phone, recordingId);
  phone.clock.now += PURGE_DELAY_MS;
  await purgeDeletedRecordings(phone);
}

export async function getNotes(phone: ServiceDependencies, recordingId: string) {
  return (await getRecordingDetail(phone, recordingId))?.recording.notes;
}

export async function listVisibleIds(phone: ServiceDependencies) {
  return (await listRecordingSummaries(phone, NO_FILTERS)).map(({ id }) => id);
}

export async function countPendingChanges(phone: ServiceDependencies) {
  return countPendingEntries(await readQueueHeader(phone.keyValueStore));
}

/** Returns everything that a restore must reproduce. Samples are compared by their bytes. */
export async function readUserData(phone: ServiceDependencies) {
  const recordings = [];
  for (const id of (await phone.database.runQuery(selectAllRecordingIds)).sort()) {
    const payload = await phone.database.runQuery((sql) => selectRecordingPayload(sql, id));
    const samplesUv = await loadSamples(phone, id);
    const samplesHash = samplesUv && createHash('sha256').update(samplesUv).digest('hex');
    recordings.push({ ...payload, samplesHash });
  }
  return { recordings, profile: await getProfile(phone), thresholds: await getThresholds(phone) };
}

/** Runs `action` after the next upload has read and merged its documents, before it commits. */
export function runBeforeNextCommit(phone: Phone, action: () => Promise<unknown>) {
  const { commitWrites } = phone.cloud.documents;
  jest.spyOn(phone.cloud.documents, 'commitWrites').mockImplementationOnce(async (writes) => {
    await action();
    return commitWrites(writes);
  });
}
