import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export default function RecordingsRoute(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <Header title={t('common.tabs.recordings')} leading={null} />
    </Screen>
  );
}
