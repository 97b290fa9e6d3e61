import { upsertAnalysis } from '@/lib/db/analyses';
import { ANALYSIS_VERSION } from '@/lib/ecg';
import { NO_FILTERS } from '@/lib/trends/periods';
import {
  createEcgFixture,
  createImportedHistory,
  getAnalysis,
  setQtMs,
} from '@/tests/support/dependencies';

import { listAlerts } from './alerts';
import { importRecordings } from './import/importRecordings';
import { reanalyzeOutdatedRecordings } from './reanalysis';
import { listRecordingSummaries } from './recordingQueries';

async function storeAsPreviousVersion(dependencies, recordingId, changes = {}) {
  const analysis = {
    ...(await getAnalysis(dependencies, recordingId)),
    ...changes,
    version: ANALYSIS_VERSION - 1,
  };
  await dependencies.database.runTransaction((sql) => upsertAnalysis(sql, analysis));
}

test('a trend gets the recomputed values of an outdated analysis', async () => {
  const { dependencies, recordingId } = await createImportedHistory();
  const expectedSummaries = await listRecordingSummaries(dependencies, NO_FILTERS);
  await storeAsPreviousVersion(dependencies, recordingId, { qtMs: 300, hrBpm: 99 });

  expect(await listRecordingSummaries(dependencies, NO_FILTERS)).toEqual(expectedSummaries);
});

test('keeps an edit', async () => {
  const { dependencies, recordingId } = await createImportedHistory();
  await setQtMs(dependencies, recordingId, 440);
  await storeAsPreviousVersion(dependencies, recordingId);

  await reanalyzeOutdatedRecordings(dependencies);

  expect(await getAnalysis(dependencies, recordingId)).toMatchObject({
    version: ANALYSIS_VERSION,
    edited: true,
    qtMs: 440,
  });
});

describe('an edit of some markers', () => {
  /** `previousMarkers` are what the previous version found, and `edits` what the user moved. */
  async function reanalyzeEdit(previousMarkers, edits) {
    const { dependencies, recordingId } = await createImportedHistory();
    const { markers: currentMarkers } = await getAnalysis(dependencies, recordingId);
    const automaticMarkers = { ...currentMarkers, ...previousMarkers };
    await storeAsPreviousVersion(dependencies, recordingId, {
      edited: true,
      automaticMarkers,
      markers: { ...automaticMarkers, ...edits },
    });
    await reanalyzeOutdatedRecordings(dependencies);
    return getAnalysis(dependencies, recordingId);
  }

  test('leaves the other markers to the new version', async () => {
    const edits = { pOn: null, pOff: null };

    const { markers, automaticMarkers } = await reanalyzeEdit({ tEnd: 300 }, edits);

    expect(markers).toEqual({ ...automaticMarkers, ...edits });
  });

  test('keeps the other markers when the new ones would be out of order', async () => {
    const { markers } = await reanalyzeEdit({ pOff: -50 }, { pOn: -70 });

    expect(markers).toMatchObject({ pOn: -70, pOff: -50 });
  });
});

test('keeps edited markers on the same points of the wave when the R peak moves', async () => {
  const { dependencies, recordingId } = await createImportedHistory([
    createEcgFixture({ sampleRateHz: 500 }),
  ]);
  await setQtMs(dependencies, recordingId, 440);
  const { rPeaksIdx, markers } = await getAnalysis(dependencies, recordingId);
  await storeAsPreviousVersion(dependencies, recordingId, {
    rPeaksIdx: rPeaksIdx.map((index) => index + 10),
  });

  await reanalyzeOutdatedRecordings(dependencies);

  expect((await getAnalysis(dependencies, recordingId)).markers.tEnd).toBe(markers.tEnd + 20);
});

test('creates alerts but no notification for a recording that it newly flags', async () => {
  const { dependencies, recordingId } = await createImportedHistory([
    createEcgFixture({ qtMs: 500 }),
  ]);
  await storeAsPreviousVersion(dependencies, recordingId, { qtMs: 400, outOfRange: [] });
  await dependencies.database.runTransaction((sql) =>
    sql.executeScript('DELETE FROM alerts; DELETE FROM notifications'),
  );
  dependencies.notifier.postedNotifications.length = 0;

  await reanalyzeOutdatedRecordings(dependencies);
  await importRecordings(dependencies);

  expect(await listAlerts(dependencies)).toHaveLength(2);
  expect(dependencies.notifier.postedNotifications).toEqual([]);
});
