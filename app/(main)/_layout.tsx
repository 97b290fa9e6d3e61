import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BackgroundTasks } from '@/components/app/BackgroundTasks';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

/** Keeps the tabs below a screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="export" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <BackgroundTasks />
    </>
  );
}
