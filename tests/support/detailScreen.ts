import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { layoutTemplateEditor } from '@/lib/charts/templateEditor';
import type { Analysis, MarkerName } from '@/types/analysis';

import { createEcgFixture, createImportedHistory, getAnalysis } from './dependencies';
import { fireLayoutEvents, pressControl, renderApp, waitForIdle } from './renderApp';

/** The size that `fireLayoutEvents` reports. */
const CHART_SIZE = { width: 390, height: 600 };

export async function importRecording(options?: Parameters<typeof createEcgFixture>[0]) {
  const { dependencies, recordingId } = await createImportedHistory([createEcgFixture(options)]);
  const analysis = await getAnalysis(dependencies, recordingId);
  return { dependencies, recordingId, analysis, path: `/recording/${recordingId}` };
}

/** Imports one recording and opens its Signal tab. */
export async function openRecording(options?: Parameters<typeof createEcgFixture>[0]) {
  const imported = await importRecording(options);
  await renderApp(imported.dependencies, imported.path);
  return imported;
}

export async function selectTab(name: string) {
  await pressControl('tab', name);
  fireLayoutEvents();
  await waitForIdle();
}

/** Pans a marker's knob over the distance that `distanceMs` takes up on the chart. */
export async function dragMarker(analysis: Analysis, name: MarkerName, distanceMs: number) {
  const { pointsPerMs } = layoutTemplateEditor(analysis, analysis.automaticMarkers, CHART_SIZE);
  const translationX = distanceMs * pointsPerMs;
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`marker-${name}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: translationX / 2 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
  await waitForIdle();
}

/** Returns the SVG text of the Signal strip, which `getByText` does not search. */
export function listSignalLabels(): string[] {
  return screen
    .getByRole('img', { name: /^ECG trace/ })
    .findAll((node) => node.type === 'RNSVGTSpan')
    .map((node) => node.props.content);
}
