import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SOURCE_ICONS } from '@/components/measures/icons';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useHealthStatus } from '@/lib/hooks/useSources';
import type { HealthStatus } from '@/lib/services/healthAccess';

import { describeLastCheck, getHealthState } from './healthState';

export function HealthSourceRow(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { getNow } = useDependencies();
  const { data } = useHealthStatus();

  function renderStatus(status: HealthStatus): string | ReactElement {
    const state = getHealthState(status);
    const label = t(`settings.health.states.${state}.label`);
    if (state === 'denied') return <Badge tone="warning" label={label} />;
    return status.lastSyncAt === null
      ? label
      : describeLastCheck(localizer, status.lastSyncAt, getNow());
  }

  return (
    <ListRow
      icon={SOURCE_ICONS.healthstore}
      title={t('settings.health.title')}
      value={data && renderStatus(data)}
      onPress={() => router.navigate('/settings/health')}
    />
  );
}
