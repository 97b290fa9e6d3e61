import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createQueryClient } from '@/lib/hooks/queryClient';

import { AppTheme } from './AppTheme';
import { LocalizerProvider } from './LocalizerProvider';
import { ToastHost } from './ToastHost';

/** Everything that a screen needs apart from the database. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AppTheme>
          <LocalizerProvider>
            {children}
            <ToastHost />
          </LocalizerProvider>
        </AppTheme>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
