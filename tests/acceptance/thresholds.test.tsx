import { act, fireEvent, screen } from 'expo-router/testing-library';

import { DEFAULT_THRESHOLDS } from '@/lib/measures/thresholds';
import { listAlerts } from '@/lib/services/alerts';
import { getThresholds, saveThresholds } from '@/lib/services/thresholds';
import {
  createEcgFixture,
  createFreshInstall,
  createImportedHistory,
  createTestDependencies,
  setQtMs,
} from '@/tests/support/dependencies';
import { pressButton, renderApp, waitForIdle } from '@/tests/support/renderApp';

const QTC_MIN_LABEL = 'QTc Fridericia, minimum in ms';
const QTC_MAX_LABEL = 'QTc Fridericia, maximum in ms';

/** Also waits for the delay after which the form shows an error. */
async function enterLimit(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Returns one recording inside the default ranges: QT 421 ms at RR 810 ms is QTc 452 ms. */
async function createHistoryWithQtc452() {
  const history = await createImportedHistory([
    createEcgFixture({ sampleRateHz: 500, rrSequenceMs: [810] }),
  ]);
  await setQtMs(history.dependencies, history.recordingId, 421);
  return history;
}

/** Returns recordings that each have a single alert, for QTc. */
function createFlaggedHistory(recordingCount = 1) {
  return createImportedHistory(
    Array.from({ length: recordingCount }, (_, seed) =>
      createEcgFixture({ seed, hrBpm: 85, qtMs: 430 }),
    ),
  );
}

describe('Thresholds', () => {
  test('check 5: a QTc maximum of 440 and a QTc of 452 give a badge, one alert and one notification', async () => {
    const { dependencies, recordingId } = await createHistoryWithQtc452();
    await renderApp(dependencies, '/settings/thresholds');

    await enterLimit(QTC_MAX_LABEL, '440');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('Above your range').props.className).toContain('text-destructive');
    expect(screen.getByRole('button', { name: 'Alerts, unread: 1' })).toBeOnTheScreen();
    expect(await listAlerts(dependencies)).toMatchObject([
      { recordingId, measure: 'QTc', valueMs: 452 },
    ]);
    expect(dependencies.notifier.postedNotifications).toMatchObject([{ recordingId }]);
  });

  test('check 6: min 500 and max 400 block Save with a message', async () => {
    const dependencies = await createTestDependencies();
    await renderApp(dependencies, '/settings/thresholds');

    await enterLimit(QTC_MIN_LABEL, '500');
    await enterLimit(QTC_MAX_LABEL, '400');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Min must be lower than max.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(await getThresholds(dependencies)).toEqual(DEFAULT_THRESHOLDS);
  });

  test('clears the order message when the minimum is corrected', async () => {
    await renderApp(await createTestDependencies(), '/settings/thresholds');
    await enterLimit(QTC_MAX_LABEL, '340');

    await enterLimit(QTC_MIN_LABEL, '300');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test.each([
    ['', 'Max: enter a number.'],
    ['44o', 'Max: use digits only, with no letters, spaces or symbols.'],
    ['440.5', 'Max: use whole milliseconds, with no decimals.'],
    ['900', 'Max: enter a number from 20 to 800.'],
  ])('names the cause for the limit %j', async (text, expectedMessage) => {
    await renderApp(await createTestDependencies(), '/settings/thresholds');

    await enterLimit(QTC_MAX_LABEL, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('shows no message between the digits of a limit', async () => {
    await renderApp(await createTestDependencies(), '/settings/thresholds');

    fireEvent.changeText(screen.getByLabelText(QTC_MAX_LABEL), '4');
    await waitForIdle();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('saves a pasted limit with Arabic-Indic digits, spaces and a direction mark', async () => {
    const dependencies = await createTestDependencies();
    await renderApp(dependencies, '/settings/thresholds');

    await enterLimit(QTC_MAX_LABEL, ' \u200f٤٤٠ ');
    await pressButton('Save');

    expect((await getThresholds(dependencies)).QTc.maxMs).toBe(440);
  });

  test('shows the latest value beside its threshold', async () => {
    const { dependencies } = await createHistoryWithQtc452();

    await renderApp(dependencies, '/settings/thresholds');

    expect(screen.getByText('Latest 452 ms')).toBeOnTheScreen();
  });

  test('removes the alerts of a threshold that is switched off', async () => {
    const { dependencies } = await createFlaggedHistory();
    await renderApp(dependencies, '/settings/thresholds');

    fireEvent.press(screen.getByRole('switch', { name: 'Alerts for QTc Fridericia' }));
    await waitForIdle();
    await pressButton('Save');

    expect(await listAlerts(dependencies)).toEqual([]);
  });

  test('restores the defaults over saved and invalid limits', async () => {
    const dependencies = await createTestDependencies();
    await saveThresholds(dependencies, {
      ...DEFAULT_THRESHOLDS,
      P: { measure: 'P', minMs: 60, maxMs: 140, enabled: false },
    });
    await renderApp(dependencies, '/settings/thresholds');
    await enterLimit(QTC_MAX_LABEL, 'x');

    await pressButton('Restore defaults');
    await pressButton('Save');

    expect(await getThresholds(dependencies)).toEqual(DEFAULT_THRESHOLDS);
  });

  test('asks before discarding an unsaved limit', async () => {
    await renderApp(await createTestDependencies(), '/settings/thresholds');
    await enterLimit(QTC_MAX_LABEL, '440');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(QTC_MAX_LABEL)).toHaveDisplayValue('440');
  });

  test('keeps the typed limit when saving fails', async () => {
    const dependencies = await createTestDependencies();
    await renderApp(dependencies, '/settings/thresholds');
    await enterLimit(QTC_MAX_LABEL, '440');
    await dependencies.database.runQuery((sql) => sql.runStatement('PRAGMA query_only = ON'));

    await pressButton('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(QTC_MAX_LABEL)).toHaveDisplayValue('440');
  });

  test('requests the notification permission when it was never requested', async () => {
    const dependencies = await createTestDependencies();
    dependencies.notifier.permission = 'undetermined';
    await renderApp(dependencies, '/settings/thresholds');

    await pressButton('Turn on notifications');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('opens the system settings when notifications were refused', async () => {
    const dependencies = await createTestDependencies();
    dependencies.notifier.permission = 'denied';
    const openAppSettings = jest.spyOn(dependencies.systemSettings, 'openAppSettings');
    await renderApp(dependencies, '/settings/thresholds');

    await pressButton('Open Settings');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Alerts', () => {
  test('shows the empty state without alerts', async () => {
    await renderApp(await createTestDependencies(), '/settings');

    await pressButton('Alerts');

    expect(screen.getByText('No alerts')).toBeOnTheScreen();
  });

  test('keeps the alerts listed after marking all as read', async () => {
    const { dependencies } = await createFlaggedHistory(2);
    await renderApp(dependencies, '/alerts');
    expect(screen.getAllByText('New')).toHaveLength(2);

    await pressButton('Mark all as read');

    expect(screen.queryByText('New')).toBeNull();
    expect(screen.getAllByText('Above 460 ms')).toHaveLength(2);
  });

  test('opens the recording of a pressed alert', async () => {
    const { dependencies, recordingId } = await createFlaggedHistory();
    await renderApp(dependencies, '/alerts');

    await pressButton(/Above 460 ms/);

    expect(screen).toHavePathname(`/recording/${recordingId}`);
  });

  test('marks an alert as read once its recording was opened', async () => {
    const { dependencies } = await createFlaggedHistory();
    await renderApp(dependencies, '/alerts');

    await pressButton(/Above 460 ms/);

    expect(await listAlerts(dependencies)).toMatchObject([{ read: true }]);
  });
});

describe('a notification tap', () => {
  test('opens its recording', async () => {
    const { dependencies, recordingId } = await createFlaggedHistory();
    await renderApp(dependencies, '/settings');

    act(() => dependencies.notifier.tapNotification(recordingId));
    await waitForIdle();

    expect(screen).toHavePathname(`/recording/${recordingId}`);
  });

  test('opens Alerts for a summary', async () => {
    const { dependencies } = await createFlaggedHistory(2);
    await renderApp(dependencies, '/settings');

    act(() => dependencies.notifier.tapNotification(null));
    await waitForIdle();

    expect(screen).toHavePathname('/alerts');
  });

  test('opens its recording on a cold start', async () => {
    const { dependencies, recordingId } = await createFlaggedHistory();
    dependencies.notifier.tapNotification(recordingId);

    await renderApp(dependencies);

    expect(screen).toHavePathname(`/recording/${recordingId}`);
  });

  test('does not skip the first run', async () => {
    const dependencies = createFreshInstall();
    dependencies.notifier.tapNotification(null);

    await renderApp(dependencies);

    expect(screen.getByRole('button', { name: 'I understand and accept' })).toBeOnTheScreen();
  });
});
