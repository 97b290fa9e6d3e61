import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { HealthSettings } from '@/components/settings/HealthSettings';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useHealthStatus } from '@/lib/hooks/useSources';

export default function HealthRoute(): ReactElement {
  const { t } = useLocalizer();
  const status = useHealthStatus();
  return (
    <Screen>
      <Header title={t('settings.health.title')} />
      {status.data ? <HealthSettings status={status.data} /> : <QueryFallback queries={[status]} />}
    </Screen>
  );
}
