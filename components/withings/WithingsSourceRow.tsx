import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SOURCE_ICONS } from '@/components/measures/icons';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useWithingsStatus } from '@/lib/hooks/useWithings';

export function WithingsSourceRow(): ReactElement {
  const { t } = useLocalizer();
  const state = useWithingsStatus().data?.state;
  return (
    <ListRow
      icon={SOURCE_ICONS.withings}
      title={t('measures.sources.withings')}
      value={
        state === 'expired' ? (
          <Badge tone="warning" label={t('withings.reconnect')} />
        ) : (
          state && t(`withings.states.${state}`)
        )
      }
      onPress={() => router.push('/settings/withings')}
    />
  );
}
