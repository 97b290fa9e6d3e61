import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { saveNotes } from '@/lib/services/notes';
import {
  createDatedEcg,
  createImportedHistory,
  createTestDependencies,
  setQtMs,
} from '@/tests/support/dependencies';
import { createDailyHistory } from '@/tests/support/exports';
import { fireLayoutEvents, pressButton, renderApp, waitForIdle } from '@/tests/support/renderApp';
import type { PlatformDependencies } from '@/types/dependencies';

async function renderTrends(dependencies: PlatformDependencies) {
  await renderApp(dependencies, '/trends');
  fireLayoutEvents();
}

async function scrubTo(x: number) {
  const touch = { state: State.ACTIVE, x, y: 100 };
  fireGestureHandler(getByGestureTestId('trend-scrub'), [touch, touch]);
  await waitForIdle();
}

function stepChart(actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('tapping a measure moves it into the chart, which has a spoken summary', async () => {
  const { dependencies, recordingIds } = await createDailyHistory(3);
  for (const [index, qtMs] of [420, 470, 380].entries())
    await setQtMs(dependencies, recordingIds[index], qtMs);
  await renderTrends(dependencies);

  await pressButton(/^QT\b/);

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Chart of QT, 10 Dec 2026 – 8 Jan 2027. Readings: 3. Lowest 380 ms, highest 470 ms, latest 420 ms.',
  );
});

test('the dates of the time axis are native text, not SVG text', async () => {
  const { dependencies } = await createDailyHistory(3);

  await renderTrends(dependencies);

  expect(screen.getAllByText(/^\d+ (Dec|Jan)$/).length).toBeGreaterThan(1);
});

test('tapping the scrubbed reading opens its recording', async () => {
  const { dependencies, recordingIds } = await createDailyHistory(3);
  await renderTrends(dependencies);

  await scrubTo(0);
  await pressButton(/^Open: .*6 Jan 2027/);

  expect(screen).toHavePathname(`/recording/${recordingIds[2]}`);
});

test('a scrubbed reading shows its note', async () => {
  const { dependencies, recordingId } = await createDailyHistory(2);
  await saveNotes(dependencies, { recordingId, notes: 'New tablets' });
  await renderTrends(dependencies);

  await scrubTo(390);

  expect(screen.getByText('New tablets')).toBeOnTheScreen();
});

test('another measure clears the selection', async () => {
  const { dependencies } = await createDailyHistory(2);
  await renderTrends(dependencies);
  await scrubTo(0);

  await pressButton(/Heart rate/);

  expect(screen.queryByRole('button', { name: /^Open: / })).toBeNull();
});

test('a screen reader steps back from the newest reading', async () => {
  const { dependencies } = await createDailyHistory(3);
  await renderTrends(dependencies);

  stepChart('decrement');
  stepChart('decrement');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /7 Jan 2027/ });
});

test('an empty period offers the shortest period with a recording', async () => {
  const { dependencies } = await createImportedHistory([createDatedEcg(90)]);
  await renderTrends(dependencies);

  await pressButton('Show a longer period');

  expect(screen.getByRole('radio', { name: '1 year' })).toBeChecked();
});

test('a measure without a value says why', async () => {
  const { dependencies } = await createDailyHistory(1, { tAmplitudeUv: 0 });

  await renderTrends(dependencies);

  expect(screen.getByText('Latest ECG: T wave too flat')).toBeOnTheScreen();
});

test('an empty history has no trend to export', async () => {
  await renderTrends(await createTestDependencies());

  expect(screen.getByText('No trends yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export trend PDF' })).toBeNull();
});

test('opening Trends decrypts no samples', async () => {
  const { dependencies } = await createDailyHistory(2);
  const decrypt = jest.fn();

  await renderTrends({ ...dependencies, cipher: { ...dependencies.cipher, decrypt } });

  expect(screen.getByRole('adjustable')).toBeOnTheScreen();
  expect(decrypt).not.toHaveBeenCalled();
});
