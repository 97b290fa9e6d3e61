import { createHeartItems } from '@/dev/withings/recordings';
import { deleteRecording } from '@/lib/services/deletion';
import { importRecordings } from '@/lib/services/import/importRecordings';
import { getRecordingDetail } from '@/lib/services/recordingQueries';
import { WithingsError } from '@/lib/services/withings/withingsError';
import { getWithingsStatus } from '@/lib/services/withings/withingsStatus';
import { createEcgFixture, TEST_NOW } from '@/tests/support/dependencies';
import { createConnectedPhone, listWithingsRecordings } from '@/tests/support/withings/phone';

function createSignalFault(body) {
  return { operation: 'get', reply: { status: 0, body } };
}

test('imports and measures a 300 Hz recording', async () => {
  const { phone, account } = await createConnectedPhone();

  const { importedIds } = await importRecordings(phone);

  expect(await getRecordingDetail(phone, importedIds[0])).toMatchObject({
    recording: {
      source: 'withings',
      startedAt: account.items[0].timestamp * 1000,
      sampleRateHz: 300,
      durationS: 30,
      deviceClassification: 'afibNegative',
    },
    analysis: { quality: 'good', qtcMs: expect.any(Number) },
  });
});

test('records the time of a completed sync', async () => {
  const { phone } = await createConnectedPhone();

  await importRecordings(phone);

  expect(await getWithingsStatus(phone)).toEqual({
    state: 'connected',
    lastSyncAt: TEST_NOW,
    syncFailure: null,
  });
});

test('imports a valid item and an unknown model, and skips an item with no ECG', async () => {
  const [valid, failed, other] = createHeartItems(3, Date.now());
  const items = [valid, { ...failed, ecg: undefined }, { ...other, model: 999, deviceid: null }];
  const { phone } = await createConnectedPhone(items);

  expect(await importRecordings(phone)).toEqual({
    importedIds: [expect.any(String), expect.any(String)],
    failedCount: 0,
    failedSources: [],
  });
});

test('a repeated sync downloads nothing', async () => {
  const { phone, account } = await createConnectedPhone();
  await importRecordings(phone);

  const result = await importRecordings(phone);

  expect(result).toEqual({ importedIds: [], failedCount: 0, failedSources: [] });
  expect(await account.countRequests('get')).toBe(2);
});

test('does not download a deleted recording again', async () => {
  const { phone, account } = await createConnectedPhone();
  await deleteRecording(phone, (await importRecordings(phone)).importedIds[0]);

  await importRecordings(phone);

  expect(await account.countRequests('get')).toBe(2);
});

test('imports an old recording that was uploaded after the last sync', async () => {
  const items = createHeartItems(50, Date.now());
  const { phone, account } = await createConnectedPhone(items.slice(0, 1));
  await importRecordings(phone);
  await account.update({ addItems: items.slice(-1) });

  const { importedIds } = await importRecordings(phone, { trigger: 'foreground' });

  expect(importedIds).toHaveLength(1);
});

test('retries an empty signal at the next sync', async () => {
  const { phone, account } = await createConnectedPhone();
  await account.update({ addFaults: [createSignalFault({ signal: [] })] });
  expect((await importRecordings(phone)).failedCount).toBe(1);

  await importRecordings(phone);

  expect(await listWithingsRecordings(phone)).toHaveLength(2);
});

test('stores a signal with no sample rate as unreadable', async () => {
  const { phone, account } = await createConnectedPhone(createHeartItems(1, Date.now()));
  await account.update({ addFaults: [createSignalFault({ signal: [1, 2, 3] })] });

  await importRecordings(phone);

  expect(await listWithingsRecordings(phone)).toMatchObject([
    { unreadableReason: 'missingSampleRate' },
  ]);
});

test('queues the sync while offline', async () => {
  const { phone } = await createConnectedPhone();
  phone.network.setOnline(false);

  const { failedSources } = await importRecordings(phone);

  expect(failedSources).toEqual([]);
  expect((await getWithingsStatus(phone)).syncFailure).toBe('offline');
});

test('imports from the health store when Withings fails', async () => {
  const { phone, account } = await createConnectedPhone();
  phone.healthStore.recordings = [createEcgFixture()];
  await account.queueStatuses('list', [2554]);

  expect(await importRecordings(phone)).toMatchObject({
    importedIds: [expect.any(String)],
    failedSources: ['withings'],
  });
});

test('imports from Withings when the health store fails', async () => {
  const { phone } = await createConnectedPhone();
  jest.spyOn(phone.healthStore, 'listEcg').mockRejectedValue(new Error('Protected data'));

  await importRecordings(phone);

  expect(await listWithingsRecordings(phone)).toHaveLength(2);
});

test('downloads each of 1,000 recordings once across an interruption', async () => {
  const { phone, account } = await createConnectedPhone(createHeartItems(1_000, Date.now()));
  const downloadSpy = jest.spyOn(phone.cloud.withings, 'downloadRecordings');
  const interrupted = await importRecordings(phone, {
    onProgress: ({ completedCount }) => {
      if (completedCount === 250) downloadSpy.mockRejectedValue(new WithingsError('unavailable'));
    },
  });
  downloadSpy.mockRestore();

  const resumed = await importRecordings(phone);

  expect([interrupted.importedIds.length, resumed.importedIds.length]).toEqual([250, 750]);
  expect(await account.countRequests('get')).toBe(1_000);
}, 400_000);
