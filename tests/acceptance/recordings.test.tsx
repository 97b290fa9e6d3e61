import { range } from 'd3-array';
import { fireEvent, screen } from 'expo-router/testing-library';

import { DEFAULT_THRESHOLDS } from '@/lib/measures/thresholds';
import { importEcg } from '@/lib/services/import/importEcg';
import { saveThresholds } from '@/lib/services/thresholds';
import { setRecordingFilters } from '@/lib/stores/recordingFilters';
import { NO_FILTERS } from '@/lib/trends/periods';
import {
  createEcgAt,
  createEcgFixture,
  createImportedHistory,
  setQtMs,
} from '@/tests/support/dependencies';
import { getRowLabels, mockAppState } from '@/tests/support/recordingsScreen';
import { pressButton, pressControl, renderApp, waitForIdle } from '@/tests/support/renderApp';

beforeEach(() => setRecordingFilters(NO_FILTERS));

function getLatestCard() {
  return screen.getByRole('button', { name: /^Latest/ });
}

async function renderRecording(options?: Parameters<typeof createEcgFixture>[0]) {
  const history = await createImportedHistory([createEcgFixture(options)]);
  await renderApp(history.dependencies);
  return history;
}

describe('latest reading', () => {
  test('names the QTc formula and the side of the range', async () => {
    await renderRecording({ hrBpm: 60, qtMs: 490 });

    expect(getLatestCard()).toHaveTextContent(/QTc Fridericia\d{3} msAbove your range/);
  });

  test('says that a measured QTc is within an enabled range', async () => {
    await renderRecording();

    expect(getLatestCard()).toHaveTextContent(/Within your range/);
  });

  test('shows a dash and its reason, and no range, for a missing QTc', async () => {
    await renderRecording({ tAmplitudeUv: 0 });

    expect(getLatestCard()).toHaveTextContent(/QTc Fridericia–T wave too flat/);
    expect(getLatestCard()).not.toHaveTextContent(/your range/);
  });

  test('names no range while the QTc threshold is disabled', async () => {
    const { dependencies } = await createImportedHistory([createEcgFixture({ qtMs: 490 })]);
    const QTc = { ...DEFAULT_THRESHOLDS.QTc, enabled: false };
    await saveThresholds(dependencies, { ...DEFAULT_THRESHOLDS, QTc });

    await renderApp(dependencies);

    expect(getLatestCard()).not.toHaveTextContent(/your range/);
  });

  test('changes Today to Yesterday when the app returns a day later', async () => {
    const enterForeground = mockAppState();
    const { dependencies } = await renderRecording();
    expect(getLatestCard()).toHaveTextContent(/Today/);

    dependencies.clock.now = new Date(2027, 0, 9, 12).getTime();
    await enterForeground();

    expect(getLatestCard()).toHaveTextContent(/Yesterday/);
  });
});

describe('list', () => {
  test('names the out-of-range measures in a row', async () => {
    await renderRecording({ hrBpm: 60, qtMs: 490 });

    expect(screen.getByTestId('recording-row')).toHaveTextContent(/QT, QTc$/);
  });

  test('marks a noisy row', async () => {
    await renderRecording({ rrIrregularity: 0.45 });

    expect(screen.getByTestId('recording-row')).toHaveTextContent(/Noisy/);
  });

  test('marks an edited row', async () => {
    const { dependencies, recordingId } = await createImportedHistory();
    await setQtMs(dependencies, recordingId, 425);

    await renderApp(dependencies);

    expect(getRowLabels()).toEqual([expect.stringMatching(/Edited$/)]);
  });

  test('opens the recording of a pressed row', async () => {
    const { recordingId } = await renderRecording();

    await pressButton(getRowLabels()[0]);

    expect(screen.getPathname()).toContain(`/recording/${recordingId}`);
  });

  test('loads the second page at the end of the first', async () => {
    const healthRecordings = range(41).map((seed) => createEcgFixture({ seed, durationS: 1 }));
    await renderApp((await createImportedHistory(healthRecordings)).dependencies);
    expect(screen.getByTestId('recording-list').props.data).toHaveLength(40);

    fireEvent(screen.getByTestId('recording-list'), 'endReached');
    await waitForIdle();

    expect(screen.getByTestId('recording-list').props.data).toHaveLength(41);
  });
});

describe('filters', () => {
  const ALL_DAYS = ['8 Jan', '5 Jan', '31 Dec', '20 Nov'];

  const LONG_QT = { hrBpm: 60, qtMs: 490 };

  function getRowDays() {
    return getRowLabels().map((label) => label.match(/\d+ \w{3}/)?.[0]);
  }

  async function pickDate(rowName: RegExp, localTime: string) {
    await pressButton(rowName);
    fireEvent(screen.getByTestId('date-picker'), 'change', new Date(localTime));
    await waitForIdle();
  }

  async function renderHistory() {
    const { dependencies } = await createImportedHistory([
      createEcgAt('2027-01-08T08:00'),
      createEcgAt('2026-12-31T00:10', LONG_QT),
      createEcgAt('2026-11-20T08:00', LONG_QT),
    ]);
    const { header, generateSamples } = createEcgAt('2027-01-05T23:50');
    const loadSamples = async () => ({ samplesUv: generateSamples() });
    await importEcg(dependencies, 'withings', { header, loadSamples });
    await renderApp(dependencies);
  }

  test('lists every recording newest first under its month', async () => {
    await renderHistory();

    const monthHeadings = screen.getAllByRole('heading', { name: /\d{4}$/ });
    expect(getRowDays()).toEqual(ALL_DAYS);
    expect(monthHeadings.map((heading) => heading.props.children)).toEqual([
      'JANUARY 2027',
      'DECEMBER 2026',
      'NOVEMBER 2026',
    ]);
  });

  test('the out-of-range chip keeps only flagged recordings', async () => {
    await renderHistory();

    await pressControl('checkbox', 'Out of range');

    expect(getRowDays()).toEqual(['31 Dec', '20 Nov']);
  });

  test.each([
    ['7 days', ['8 Jan', '5 Jan']],
    ['Withings', ['5 Jan']],
  ])('the option "%s" keeps %j', async (option, expectedDays) => {
    await renderHistory();

    await pressButton('All dates');
    await pressControl('radio', option);
    await pressButton('Apply');

    expect(getRowDays()).toEqual(expectedDays);
  });

  test.each([
    ['includes both of its days in full', '2026-12-31', '2027-01-05', ['5 Jan', '31 Dec']],
    ['becomes one day when it ends before its start', '2027-01-05', '2026-11-20', ['20 Nov']],
  ])('a custom range %s', async (_behaviour, fromDay, toDay, expectedDays) => {
    await renderHistory();
    await pressButton('All dates');
    await pressControl('radio', 'Custom');

    await pickDate(/^From/, `${fromDay}T12:00`);
    await pickDate(/^To/, `${toDay}T12:00`);
    await pressButton('Apply');

    expect(getRowDays()).toEqual(expectedDays);
  });

  test('the sheet counts the recordings that match all of its filters', async () => {
    await renderHistory();
    await pressButton('All dates');

    await pressControl('radio', '30 days');
    await pressControl('switch', /Out of range only/);

    expect(screen.getByText('1 recording matches')).toBeOnTheScreen();
  });

  test('closing the sheet discards its changes', async () => {
    await renderHistory();
    await pressButton('All sources');
    await pressControl('radio', 'Withings');

    await pressButton('Close');

    expect(getRowDays()).toEqual(ALL_DAYS);
  });

  test('the no-match state clears the filters', async () => {
    setRecordingFilters({ dates: '7d', source: null, outOfRangeOnly: true });
    await renderHistory();
    expect(screen.getByText('No recordings match')).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(getRowDays()).toEqual(ALL_DAYS);
  });
});
