import { screen } from 'expo-router/testing-library';

import { damageSamples } from '@/dev/scenarios/faults';
import { updateProfile } from '@/lib/services/profile';
import {
  createTestDependencies,
  getAnalysis,
  setQtMs,
  type TestDependencies,
} from '@/tests/support/dependencies';
import { createDailyHistory, readExportedText } from '@/tests/support/exports';
import { pressButton, pressControl, renderApp, waitForIdle } from '@/tests/support/renderApp';
import { getReportText } from '@/tests/support/reports/render';

async function shareExport(dependencies: TestDependencies) {
  await pressButton(/Create and share/);
  return readExportedText(dependencies, dependencies.shareSheet.sharedFiles.at(-1)!);
}

/** Makes the next print wait until the returned function is called. */
function blockPrinter({ printer }: TestDependencies) {
  let resolvePrint: (bytes: Uint8Array) => void;
  printer.printPdf = () => new Promise((resolve) => (resolvePrint = resolve));
  return async () => {
    resolvePrint(new Uint8Array(1));
    await waitForIdle();
  };
}

test('check 8: JSON of "out of range only" holds exactly the matching recordings with their analysis', async () => {
  const { dependencies, recordingIds } = await createDailyHistory(4);
  await setQtMs(dependencies, recordingIds[3], 470);
  await setQtMs(dependencies, recordingIds[1], 480);
  const { qtcMs, hrBpm, pMs, qrsMs, outOfRange } = await getAnalysis(dependencies, recordingIds[1]);
  await renderApp(dependencies, '/export');

  await pressControl('radio', /Filtered/);
  await pressControl('checkbox', 'Out of range');
  await pressControl('radio', 'JSON');
  const { recordings } = JSON.parse(await shareExport(dependencies));

  expect(recordings).toMatchObject([
    { id: recordingIds[3], analysis: { qtMs: 470 } },
    { id: recordingIds[1], analysis: { qtMs: 480, qtcMs, hrBpm, pMs, qrsMs, outOfRange } },
  ]);
});

test('check 9: the trend PDF shows the name and date of birth only with PHI on', async () => {
  const { dependencies } = await createDailyHistory(3);
  await renderApp(dependencies, '/trends');
  await pressButton('Export trend PDF');

  const textWithoutPhi = getReportText({ html: await shareExport(dependencies) });
  await pressControl('switch', /Personal details/);
  const textWithPhi = getReportText({ html: await shareExport(dependencies) });

  expect(textWithoutPhi).toContain('ECG trend report');
  expect(textWithoutPhi).not.toMatch(/Maria|Keller|1971/);
  expect(textWithPhi).toContain('Maria Keller');
  expect(textWithPhi).toContain('12 Apr 1971');
});

test('PHI is off again the next time Export opens', async () => {
  const { dependencies } = await createDailyHistory(1);
  await renderApp(dependencies, '/trends');
  await pressButton('Export trend PDF');
  await pressControl('switch', /Personal details/);

  await pressButton('Close');
  await pressButton('Export trend PDF');

  expect(screen.getByRole('switch', { name: /Personal details/ })).not.toBeChecked();
});

test('PHI with an empty profile offers to complete it', async () => {
  const { dependencies } = await createDailyHistory(1);
  await updateProfile(dependencies, { name: null, dateOfBirth: null });
  await renderApp(dependencies, '/export');

  await pressControl('switch', /Personal details/);
  await pressButton(/Complete your profile/);

  expect(screen).toHavePathname('/settings/profile');
});

test('Single exports the recording that is chosen in the picker', async () => {
  const { dependencies, recordingId } = await createDailyHistory(3);
  await renderApp(dependencies, `/export?recordingId=${recordingId}`);

  await pressButton(/8 Jan 2027/);
  await pressControl('radio', /6 Jan 2027/);
  await pressButton('Create and share PDF');

  expect(dependencies.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'Beatspan_ECG_2027-01-06_1000.pdf' },
  ]);
});

test('filters without a match disable the export', async () => {
  const { dependencies } = await createDailyHistory(1);
  await renderApp(dependencies, '/export?period=30d');

  await pressControl('checkbox', 'Out of range');

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Create and share/ })).toBeDisabled();
});

test('an empty history has nothing to export', async () => {
  await renderApp(await createTestDependencies(), '/export');

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

test.each(['Cancel', 'Close'])(
  '%s during a print shares nothing and leaves no file',
  async (buttonName) => {
    const { dependencies } = await createDailyHistory(1);
    const finishPrint = blockPrinter(dependencies);
    await renderApp(dependencies, '/export');
    await pressButton(/Create and share/);

    await pressButton(buttonName);
    await finishPrint();

    expect(dependencies.shareSheet.sharedFiles).toEqual([]);
    expect(dependencies.exportDirectory.listUris()).toEqual([]);
  },
);

test('a full disk is named, and Retry shares the file', async () => {
  const { dependencies } = await createDailyHistory(1);
  jest.spyOn(dependencies.printer, 'printPdf').mockRejectedValueOnce(new Error('not saved'));
  jest.spyOn(dependencies.exportDirectory, 'getAvailableByteCount').mockReturnValueOnce(0);
  await renderApp(dependencies, '/export');
  await pressButton(/Create and share/);
  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
});

test('a damaged trace is reported before the file is shared', async () => {
  const { dependencies, recordingId } = await createDailyHistory(1);
  await damageSamples(dependencies, recordingId);
  await renderApp(dependencies, `/export?recordingId=${recordingId}`);
  await pressButton(/Create and share/);
  expect(screen.getByText('1 recording has a damaged trace')).toBeOnTheScreen();
  expect(dependencies.shareSheet.sharedFiles).toEqual([]);

  await pressButton('Share anyway');

  expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
});
