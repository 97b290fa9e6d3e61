import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function RecordingNotFound(): ReactElement {
  const { t } = useLocalizer();
  return (
    <ScrollContent>
      <EmptyState
        icon={SearchX}
        title={t('detail.notFound.title')}
        body={t('detail.notFound.body')}
      >
        <Button label={t('detail.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollContent>
  );
}
