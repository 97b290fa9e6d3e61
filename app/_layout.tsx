import { type ErrorBoundaryProps, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CrashScreen } from '@/components/app/CrashScreen';
import { StorageGate } from '@/components/app/StorageGate';
import { AppProviders } from '@/components/layout/AppProviders';
import { usePreferences } from '@/lib/hooks/useSettings';

/** Replaces `RootLayout`, so it needs providers of its own. */
export function ErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <CrashScreen {...props} />
    </AppProviders>
  );
}

/** Until the first run is complete, the routes under `(main)` do not exist for any link. */
function RootStack(): ReactElement {
  const { data: preferences } = usePreferences();
  const isFirstRunComplete = Boolean(
    preferences?.disclaimerAcceptedAt && preferences.firstRunCompletedAt,
  );
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isFirstRunComplete}>
        <Stack.Screen name="(main)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!isFirstRunComplete}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StorageGate>
        <RootStack />
      </StorageGate>
    </AppProviders>
  );
}
