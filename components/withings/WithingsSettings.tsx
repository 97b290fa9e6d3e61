import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useStartImport } from '@/lib/hooks/useImport';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useWithingsStatus } from '@/lib/hooks/useWithings';

import { ConnectedContent } from './ConnectedContent';
import { ConnectOffer } from './ConnectOffer';
import { DisconnectButton } from './DisconnectButton';

export function WithingsSettings(): ReactElement {
  const { t } = useLocalizer();
  const statusQuery = useWithingsStatus();
  const startImport = useStartImport();
  const status = statusQuery.data;

  if (!status) return <QueryFallback queries={[statusQuery]} />;
  if (status.state === 'connected') return <ConnectedContent status={status} />;
  if (status.state === 'unavailable') {
    return (
      <ScrollContent>
        <EmptyState
          icon={CloudOff}
          tone="neutral"
          title={t('withings.unavailable.title')}
          body={t('withings.unavailable.body')}
        />
      </ScrollContent>
    );
  }
  const isExpired = status.state === 'expired';
  return (
    <View className="flex-1 bg-card pt-2">
      <ConnectOffer
        isExpired={isExpired}
        onConnected={() => startImport('refresh')}
        secondaryAction={isExpired && <DisconnectButton variant="link" />}
      />
    </View>
  );
}
