import {
  createEcgFixture,
  createImportedHistory,
  getAnalysis,
  setQtMs,
} from '@/tests/support/dependencies';

import { saveMarkers } from './markers';

test('reset restores the automatic values', async () => {
  const { dependencies, recordingId } = await createImportedHistory();
  const automatic = await getAnalysis(dependencies, recordingId);
  await setQtMs(dependencies, recordingId, 480);
  dependencies.clock.now += 1000;

  await saveMarkers(dependencies, { recordingId, markers: null });

  expect(await getAnalysis(dependencies, recordingId)).toEqual({
    ...automatic,
    markersUpdatedAt: dependencies.getNow(),
  });
});

test('rejects markers that are out of order', async () => {
  const { dependencies, recordingId } = await createImportedHistory();

  await expect(setQtMs(dependencies, recordingId, 10)).rejects.toThrow('markers must be in order');
});

test('removing the P wave clears P and PR and records the reason', async () => {
  const { dependencies, recordingId } = await createImportedHistory();
  const { markers } = await getAnalysis(dependencies, recordingId);

  await saveMarkers(dependencies, { recordingId, markers: { ...markers, pOn: null, pOff: null } });

  expect(await getAnalysis(dependencies, recordingId)).toMatchObject({
    pMs: null,
    prMs: null,
    missingWaveReasons: { p: 'removed' },
  });
});

test('placing a T end that was not found gives a QT', async () => {
  const { dependencies, recordingId } = await createImportedHistory([
    createEcgFixture({ tAmplitudeUv: 0 }),
  ]);
  expect((await getAnalysis(dependencies, recordingId)).qtMs).toBeNull();

  await setQtMs(dependencies, recordingId, 410);

  expect(await getAnalysis(dependencies, recordingId)).toMatchObject({
    qtMs: 410,
    missingWaveReasons: { t: null },
  });
});
