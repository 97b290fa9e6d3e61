import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { WithingsSettings } from '@/components/withings/WithingsSettings';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export default function WithingsRoute(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <Header title={t('measures.sources.withings')} />
      <WithingsSettings />
    </Screen>
  );
}
