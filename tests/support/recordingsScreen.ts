import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { waitForIdle } from './renderApp';

/** Returns what a screen reader says for each mounted row, newest first. */
export function getRowLabels(): string[] {
  return screen.queryAllByTestId('recording-row').map((row) => row.props.accessibilityLabel);
}

export async function pullToRefresh() {
  act(() => screen.getByTestId('recording-list').props.refreshControl.props.onRefresh());
  await waitForIdle();
}

/** Call it before `renderApp`. The returned function brings the app back to the foreground. */
export function mockAppState() {
  const listeners = new Set<(state: 'active') => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async function enterForeground() {
    act(() => listeners.forEach((listener) => listener('active')));
    await waitForIdle();
  };
}
