import '@/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { DependenciesContext } from '@/lib/hooks/useDependencies';
import type { AppDependencies } from '@/types/dependencies';

// `StorageGate` hides the splash screen once there is a screen to show.
void preventAutoHideAsync();

const routes = require.context('../app', true, /\.tsx$/);

/** The root component of both entry points. */
export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routes} />
    </DependenciesContext>
  );
}
