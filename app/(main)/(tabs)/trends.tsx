import type { ReactElement } from 'react';

import { AlertsBell } from '@/components/alerts/AlertsBell';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { TrendsContent } from '@/components/trends/TrendsContent';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export default function TrendsRoute(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <Header title={t('common.tabs.trends')} leading={null} trailing={<AlertsBell />} />
      <TrendsContent />
    </Screen>
  );
}
