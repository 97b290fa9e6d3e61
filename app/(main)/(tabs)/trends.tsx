import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export default function TrendsRoute(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <Header title={t('common.tabs.trends')} leading={null} />
    </Screen>
  );
}
