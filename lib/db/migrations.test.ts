import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { listAlerts } from '@/lib/services/alerts';
import { listDeletedRecordings } from '@/lib/services/deletion';
import { importRecordings } from '@/lib/services/import/importRecordings';
import { notifyFlaggedRecordings } from '@/lib/services/notifications';
import { getProfile } from '@/lib/services/profile';
import { getRecordingDetail } from '@/lib/services/recordingQueries';
import { loadSamples } from '@/lib/services/samples';
import { openStorage } from '@/lib/services/storage';
import { getThresholds } from '@/lib/services/thresholds';
import { createEcgFixture, createFreshInstall } from '@/tests/support/dependencies';

// Users have databases in this format, so every migration must keep these tests passing.
const DUMP_PATH = require.resolve('@/tests/support/databaseVersion1.sql');
const KEY_HEX = '48aef16e6a1080468eb5dedde09584eeeba3b00409ba764b91f01c6c1644628b';
const RECORDING_ID = '8f53e31f-135b-5c67-b477-ab7f5f65f643';

async function openVersion1Database() {
  const install = createFreshInstall();
  await install.keyStore.setItem('databaseKey', KEY_HEX);
  await install.keyStore.setItem('deviceKey', KEY_HEX);
  const connection = await install.databaseFile.open(KEY_HEX);
  await connection.executeScript(readFileSync(DUMP_PATH, 'utf8'));
  return { ...install, ...(await openStorage(install)) };
}

describe('a version 1 database', () => {
  test('keeps a recording with its note, edit and HRV', async () => {
    const detail = await getRecordingDetail(await openVersion1Database(), RECORDING_ID);

    expect(detail).toMatchObject({
      recording: {
        startedAt: Date.parse('2027-01-08T07:12:00Z'),
        sampleRateHz: 128,
        deviceClassification: 'sinusRhythm',
        notes: 'Started sotalol 80 mg. Schwindel 😵',
        notesUpdatedAt: Date.parse('2027-01-08T09:00:00Z'),
      },
      analysis: {
        edited: true,
        markers: { pOn: -196, pOff: -97, qrsOn: -38, qrsOff: 55, tEnd: 449 },
        markersUpdatedAt: Date.parse('2027-01-08T09:00:00Z'),
        automaticMarkers: { tEnd: 361 },
        templateUv: expect.arrayContaining([799]),
        qtMs: 487,
        qtcMs: 502,
      },
      hrv: { meanNnMs: 937.89, pnn50Pct: 10 },
    });
  });

  test('keeps samples that the device key decrypts', async () => {
    const samplesUv = await loadSamples(await openVersion1Database(), RECORDING_ID);

    expect(createHash('sha256').update(samplesUv!).digest('hex')).toBe(
      '2e808eaecf2048ca0e9f7b13b3fa9072b222a54cbd6f1c2dc49f92b80f6699a2',
    );
  });

  test('keeps the profile', async () => {
    expect(await getProfile(await openVersion1Database())).toMatchObject({
      name: 'Maria Keller',
      dateOfBirth: '1971-04-12',
      sex: 'female',
      qtcFormula: 'bazett',
    });
  });

  test('keeps a changed threshold', async () => {
    expect(await getThresholds(await openVersion1Database())).toMatchObject({
      QTc: { minMs: 350, maxMs: 473, enabled: true },
    });
  });

  test('keeps the alerts as read', async () => {
    expect(await listAlerts(await openVersion1Database())).toMatchObject([
      { measure: 'QTc', valueMs: 502, read: true },
      { measure: 'QT', valueMs: 487, read: true },
    ]);
  });

  test('posts no second notification', async () => {
    const dependencies = await openVersion1Database();
    dependencies.notifier.permission = 'granted';

    await notifyFlaggedRecordings(dependencies);

    expect(dependencies.notifier.postedNotifications).toEqual([]);
  });

  test('keeps a deleted recording that is not purged yet', async () => {
    expect(await listDeletedRecordings(await openVersion1Database())).toMatchObject([
      { deletedAt: Date.parse('2027-02-07T09:00:00Z') },
    ]);
  });

  test('imports neither its stored, purged nor deleted recording again', async () => {
    const dependencies = await openVersion1Database();
    dependencies.healthStore.wasRequested = true;
    dependencies.healthStore.recordings = [1, 2, 3, 4].map((seed) => createEcgFixture({ seed }));
    const loadSpy = jest.spyOn(dependencies.healthStore, 'loadSamples');

    await importRecordings(dependencies);

    expect(loadSpy.mock.calls).toEqual([['ecg-4']]);
  });
});
