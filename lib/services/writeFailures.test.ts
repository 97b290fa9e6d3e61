import { DEFAULT_THRESHOLDS } from '@/lib/measures/thresholds';
import { createEcgFixture, createImportedHistory, setQtMs } from '@/tests/support/dependencies';
import { dumpDatabase, failEachWrite } from '@/tests/support/faultInjection';

import { deleteRecording, PURGE_DELAY_MS, purgeDeletedRecordings } from './deletion';
import { importRecordings } from './import/importRecordings';
import { saveNotes } from './notes';
import { updateProfile } from './profile';
import { saveThresholds } from './thresholds';

/** One stored recording, one that is due for the purge, and a flagged one to import. */
async function setUp() {
  const history = await createImportedHistory([
    createEcgFixture({ seed: 1, durationS: 12, hrBpm: 90, qtMs: 388 }),
    createEcgFixture({ seed: 2, durationS: 12 }),
  ]);
  const { dependencies, recordingIds } = history;
  await deleteRecording(dependencies, recordingIds[1]);
  dependencies.clock.now += PURGE_DELAY_MS;
  dependencies.healthStore.recordings.push(createEcgFixture({ seed: 3, durationS: 12, qtMs: 500 }));
  return history;
}

/** Leaves out `notifiedAt` and `lastSyncAt`, which are written after the operation has committed. */
async function dumpUserData(dependencies) {
  return { ...(await dumpDatabase(dependencies)), notifications: [], sourceLinks: [] };
}

const STRICT_THRESHOLDS = { ...DEFAULT_THRESHOLDS, QTc: { ...DEFAULT_THRESHOLDS.QTc, maxMs: 400 } };

describe.each([
  ['import', ({ dependencies }) => importRecordings(dependencies)],
  ['marker edit', ({ dependencies, recordingId }) => setQtMs(dependencies, recordingId, 460)],
  ['note', ({ dependencies, recordingId }) => saveNotes(dependencies, { recordingId, notes: 'A' })],
  ['delete', ({ dependencies, recordingId }) => deleteRecording(dependencies, recordingId)],
  ['purge', ({ dependencies }) => purgeDeletedRecordings(dependencies)],
  ['formula change', ({ dependencies }) => updateProfile(dependencies, { qtcFormula: 'bazett' })],
  ['threshold change', ({ dependencies }) => saveThresholds(dependencies, STRICT_THRESHOLDS)],
])('a failure at each write of: %s', (_name, runOperation) => {
  test('leaves the data as it was before or after the operation', async () => {
    const reference = await setUp();
    const rowsBefore = await dumpUserData(reference.dependencies);
    await runOperation(reference);
    const rowsAfter = await dumpUserData(reference.dependencies);
    expect(rowsAfter).not.toEqual(rowsBefore);

    const writeCount = await failEachWrite({
      setUp,
      runOperation,
      async verifyState({ dependencies }) {
        expect([rowsBefore, rowsAfter]).toContainEqual(await dumpUserData(dependencies));
      },
    });

    expect(writeCount).toBeGreaterThanOrEqual(3);
  });

  test('is completed by a retry, with the same notifications', async () => {
    const reference = await setUp();
    await runOperation(reference);
    const expectedRows = await dumpDatabase(reference.dependencies);
    const expectedNotifications = reference.dependencies.notifier.postedNotifications;

    await failEachWrite({
      setUp,
      runOperation,
      async verifyState(context) {
        await runOperation(context);
        expect(await dumpDatabase(context.dependencies)).toEqual(expectedRows);
        expect(context.dependencies.notifier.postedNotifications).toEqual(expectedNotifications);
      },
    });
  });
});
