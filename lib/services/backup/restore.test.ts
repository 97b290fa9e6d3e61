import { getRecordingPath } from '@/lib/backup/format';
import { createMemoryAccount } from '@/tests/support/backup/memoryAccount';
import {
  createPhone,
  createShortEcgs,
  editEverything,
  listVisibleIds,
  purgeRecording,
  readUserData,
} from '@/tests/support/backup/phone';
import { createEcgFixture } from '@/tests/support/dependencies';
import { dumpDatabase, failEachWrite } from '@/tests/support/faultInjection';
import type { ServiceDependencies } from '@/types/dependencies';

import { syncBackup } from './syncBackup';
import { getAccountStatus } from '../account/accountStatus';
import { loadLocalKey, saveLocalKey } from '../account/localKey';
import { evaluateRecordings } from '../evaluation';

test('a restore that fails at any database write stays consistent and completes on retry', async () => {
  const ecgs = [1, 2, 3].map((seed) =>
    createEcgFixture({ seed, durationS: 12, sampleRateHz: 250 }),
  );
  const { phone, uid, recordingId } = await createMemoryAccount(ecgs);
  await editEverything(phone, recordingId);
  await purgeRecording(phone, phone.recordingIds[1]);
  await syncBackup(phone);

  /** The phone must merge the first recording, purge the second and add the third. */
  async function setUp() {
    const dependencies = await createPhone(phone.cloud, ecgs.slice(0, 2));
    await saveLocalKey(dependencies, uid, (await loadLocalKey(phone, uid))!);
    return { dependencies };
  }
  const { dependencies: referencePhone } = await setUp();
  await syncBackup(referencePhone);
  const expectedRows = await dumpDatabase(referencePhone);

  const writeCount = await failEachWrite({
    setUp,
    runOperation: ({ dependencies }) => syncBackup(dependencies),
    async verifyState({ dependencies }) {
      await expectConsistentDatabase(dependencies);
      await syncBackup(dependencies);
      expect(await dumpDatabase(dependencies)).toEqual(expectedRows);
    },
  });

  expect(writeCount).toBeGreaterThan(30);
  expect(await readUserData(referencePhone)).toEqual(await readUserData(phone));
});

/** Every recording is whole, and its QTc and alerts agree with the stored settings. */
async function expectConsistentDatabase(phone: ServiceDependencies) {
  const rows = await dumpDatabase(phone);
  for (const table of ['samples', 'analyses', 'waveforms', 'hrv']) {
    expect(rows[table]).toHaveLength(rows.recordings.length);
  }
  await phone.database.runTransaction((sql) => evaluateRecordings(sql, { now: phone.getNow() }));
  expect(await dumpDatabase(phone)).toEqual(rows);
}

test.each([
  [
    'gaps and negative zero',
    { header: createEcgFixture().header, generateSamples: () => Float32Array.of(1.5, NaN, -0) },
  ],
  ['no samples', { header: createEcgFixture().header, generateSamples: () => new Float32Array() }],
  ['no sample rate', createEcgFixture({ header: { sampleRateHz: null } })],
  ['no P or T wave', createEcgFixture({ pAmplitudeUv: 0, tAmplitudeUv: 0 })],
  ['an irregular rhythm', createEcgFixture({ rrIrregularity: 0.45 })],
])('restores a recording with %s', async (_, ecg) => {
  const { phone, recordingId, restoreNewPhone } = await createMemoryAccount([ecg]);

  const newPhone = await restoreNewPhone();

  expect(await listVisibleIds(newPhone)).toEqual([recordingId]);
  expect(await readUserData(newPhone)).toEqual(await readUserData(phone));
});

test('counts a document that was copied to another id as damaged', async () => {
  const { phone, uid, backend, restoreNewPhone } = await createMemoryAccount(createShortEcgs(2));
  const [firstPath, secondPath] = phone.recordingIds.map((id) => getRecordingPath(uid, id));
  backend.documentsByPath.set(secondPath, backend.documentsByPath.get(firstPath)!);

  const newPhone = await restoreNewPhone();

  expect(await getAccountStatus(newPhone)).toMatchObject({
    recordingCount: 1,
    restore: { damagedCount: 1 },
  });
});
