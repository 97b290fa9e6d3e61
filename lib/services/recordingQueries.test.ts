import { NO_FILTERS } from '@/lib/trends/periods';
import { createEcgAt, createEcgFixture, createImportedHistory } from '@/tests/support/dependencies';

import { listRecordingPage, listRecordingSummaries } from './recordingQueries';

test('pages hold each recording once when start times are equal', async () => {
  const { dependencies, recordingIds } = await createImportedHistory(
    [1, 2, 3].map((seed) => createEcgFixture({ seed })),
  );

  const firstPage = await listRecordingPage(dependencies, NO_FILTERS, { limit: 2 });
  const secondPage = await listRecordingPage(dependencies, NO_FILTERS, {
    limit: 2,
    after: firstPage[1],
  });

  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(recordingIds.sort());
});

test('the last 7 days start at local midnight', async () => {
  const { dependencies, recordingId } = await createImportedHistory([
    createEcgAt('2027-01-02T00:00'),
    createEcgAt('2027-01-01T23:59'),
  ]);

  const summaries = await listRecordingSummaries(dependencies, { ...NO_FILTERS, dates: '7d' });

  expect(summaries).toMatchObject([{ id: recordingId }]);
});

test('filters by out of range', async () => {
  const { dependencies, recordingId } = await createImportedHistory([
    createEcgAt('2027-01-02T08:00', { qtMs: 500 }),
    createEcgAt('2027-01-01T08:00'),
  ]);

  const summaries = await listRecordingSummaries(dependencies, {
    ...NO_FILTERS,
    outOfRangeOnly: true,
  });

  expect(summaries).toMatchObject([{ id: recordingId }]);
});

test.each([
  ['healthstore', 1],
  ['withings', 0],
])('filters by source=%s', async (source, expectedCount) => {
  const { dependencies } = await createImportedHistory();

  expect(await listRecordingSummaries(dependencies, { ...NO_FILTERS, source })).toHaveLength(
    expectedCount,
  );
});

test('summaries read neither samples nor templates', async () => {
  const { dependencies } = await createImportedHistory();
  await dependencies.database.runTransaction((sql) =>
    sql.executeScript('DROP TABLE samples; DROP TABLE waveforms'),
  );

  expect(await listRecordingSummaries(dependencies, NO_FILTERS)).toHaveLength(1);
});
