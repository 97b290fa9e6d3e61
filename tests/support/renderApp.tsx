import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { DependenciesContext } from '@/lib/hooks/useDependencies';
import { hideToast } from '@/lib/stores/toast';
import type { PlatformDependencies } from '@/types/dependencies';
import type { DatePickerProps } from '@/types/device';

const SETTLE_ROUND_COUNT = 20;

/** Pick a date with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function DatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

/** Lets queries, mutations and imports finish. `renderRouter` turns Jest's fake timers on. */
export async function waitForIdle() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await waitForIdle();
}

/** Renders the real routes with `dependencies` and waits until the app is idle. */
export async function renderApp(dependencies: PlatformDependencies, initialUrl = '/') {
  const appDependencies = { ...dependencies, DatePicker };
  hideToast();
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <DependenciesContext value={appDependencies}>{children}</DependenciesContext>
    ),
  });
  await waitForIdle();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await waitForIdle();
}

export async function pressControl(
  role: 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

/** Presses the button `name`, and then the button of the same name in the dialog that it opens. */
export async function confirmAction(name: string) {
  await pressButton(name);
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await waitForIdle();
}

/** Jest has no layout engine, and charts draw only once they know their width. */
export function fireLayoutEvents() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout,
  );
  act(() =>
    views.forEach((view) => view.props.onLayout({ nativeEvent: { layout }, persist: () => {} })),
  );
}
