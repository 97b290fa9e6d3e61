import { createHeartItems, generateSignalUv } from '@/dev/withings/recordings';
import { createConnectedClient } from '@/tests/support/withings/functionsClient';

test('returns a recording with its id, time, sample rate and samples', async () => {
  const [item] = createHeartItems(1, Date.now());
  const { api } = await createConnectedClient([item]);

  const recordings = await api.downloadRecordings((await api.listHeaders(null)).headers);

  expect(recordings).toEqual([
    {
      externalId: String(item.ecg.signalid),
      startedAt: item.timestamp * 1000,
      deviceClassification: 'afibNegative',
      sampleRateHz: 300,
      // JSON has no negative zero.
      samplesUv: generateSignalUv(item.ecg.signalid).map((sampleUv) => sampleUv + 0),
    },
  ]);
});

test('maps the afib codes, and an unknown code to null', async () => {
  const items = createHeartItems(4, Date.now()).map((item, afib) => ({
    ...item,
    ecg: { ...item.ecg, afib },
  }));
  const { api } = await createConnectedClient(items);

  const { headers } = await api.listHeaders(null);

  expect(headers.map((header) => header.deviceClassification)).toEqual([
    'afibNegative',
    'afibPositive',
    'afibInconclusive',
    null,
  ]);
});

test.each([601, 522])('retries after status %i', async (status) => {
  const { api, account } = await createConnectedClient();
  await account.queueStatuses('list', [status]);

  await api.listHeaders(null);

  expect(await account.getRequestLog()).toEqual(['authorization_code', 'list', 'list']);
});

test('stays connected when status 601 outlasts the back-off', async () => {
  const { api, account } = await createConnectedClient();
  await account.queueStatuses('list', [601, 601, 601, 601]);

  await expect(api.listHeaders(null)).rejects.toMatchObject({ reason: 'rateLimited' });
  expect(await api.claimLink(null)).toBe('connected');
});

test('reports that Withings does not permit the request', async () => {
  const { api, account } = await createConnectedClient();
  await account.queueStatuses('list', [277]);

  await expect(api.listHeaders(null)).rejects.toMatchObject({ reason: 'notPermitted' });
});

test.each([
  ['is empty', { status: 0, body: { signal: [], sampling_frequency: 300 } }],
  ['is malformed', { status: 0, body: { signal: 'text' } }],
  ['times out', null],
])('omits only the recording whose signal %s', async (_description, reply) => {
  const { api, account } = await createConnectedClient();
  const { headers } = await api.listHeaders(null);
  await account.update({ addFaults: [{ operation: 'get', reply }] });

  const recordings = await api.downloadRecordings(headers);

  expect(recordings.map((recording) => recording.externalId)).toEqual([headers[1].externalId]);
});

test('fails the download when a second request gets no API reply', async () => {
  const { api, account } = await createConnectedClient();
  const { headers } = await api.listHeaders(null);
  const gatewayFault = { operation: 'get', reply: { message: 'Bad Gateway' } };
  await account.update({ addFaults: [gatewayFault, gatewayFault] });

  await expect(api.downloadRecordings(headers)).rejects.toMatchObject({ reason: 'unavailable' });
});
