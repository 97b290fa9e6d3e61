import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { StorageGate } from '@/components/app/StorageGate';
import { AppProviders } from '@/components/layout/AppProviders';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StorageGate>
        <Stack screenOptions={{ headerShown: false }} />
      </StorageGate>
    </AppProviders>
  );
}
