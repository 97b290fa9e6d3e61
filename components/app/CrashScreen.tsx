import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { MessageScreen } from './MessageScreen';

/** Shown in place of a screen that threw while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocalizer();
  const queryClient = useQueryClient();

  function retryWithFreshData(): void {
    queryClient.removeQueries({ type: 'inactive' });
    void retry();
  }

  return (
    <MessageScreen
      icon={TriangleAlert}
      tone="warning"
      title={t('app.crash.title')}
      body={t('app.crash.body')}
    >
      <Button label={t('common.retry')} onPress={retryWithFreshData} />
    </MessageScreen>
  );
}
