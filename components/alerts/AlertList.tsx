import { groups } from 'd3-array';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { EcgIllustration } from '@/components/illustrations/EcgIllustration';
import { CardList } from '@/components/layout/CardList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { AlertListItem } from '@/types/measures';

import { AlertCard, type AlertSettings } from './AlertCard';

export function AlertList({
  alerts,
  ...settings
}: AlertSettings & { alerts: AlertListItem[] }): ReactElement {
  const { t } = useLocalizer();
  return (
    <CardList
      data={groups(alerts, ({ recordingId }) => recordingId)}
      keyExtractor={([recordingId]) => recordingId}
      renderItem={({ item: [, recordingAlerts] }) => (
        <AlertCard alerts={recordingAlerts} {...settings} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={Bell}
          illustration={<EcgIllustration />}
          title={t('alerts.empty.title')}
          body={t('alerts.empty.body')}
        >
          <Button
            variant="outline"
            label={t('alerts.empty.action')}
            onPress={() => router.navigate('/settings/thresholds')}
          />
        </EmptyState>
      }
    />
  );
}
