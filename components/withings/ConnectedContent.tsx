import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WithingsIllustration } from '@/components/illustrations/WithingsIllustration';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useIsImporting, useStartImport } from '@/lib/hooks/useImport';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useWithingsRecordingCount } from '@/lib/hooks/useWithings';
import type { Localizer } from '@/lib/i18n/localizer';
import type { WithingsStatus } from '@/lib/services/withings/withingsStatus';

import { DisconnectButton } from './DisconnectButton';
import { SyncNotice } from './SyncNotice';

function formatLastSync({ t, formatDate }: Localizer, lastSyncAt: number | null): string {
  if (lastSyncAt === null) return t('withings.neverSynced');
  return t('withings.syncTime', {
    date: formatDate(lastSyncAt, 'dayMonth'),
    time: formatDate(lastSyncAt, 'time'),
  });
}

export function ConnectedContent({ status }: { status: WithingsStatus }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const startImport = useStartImport();
  const isImporting = useIsImporting();
  const recordingCount = useWithingsRecordingCount();

  return (
    <ScrollContent>
      <View className="h-24 max-h-[228px] grow">
        <WithingsIllustration />
      </View>
      <SyncNotice failure={status.syncFailure} />
      <ListSection footer={t('withings.privacy.server')}>
        <ListRow
          icon={Link}
          title={t('withings.status')}
          value={<Badge tone="accent" icon={Check} label={t('withings.states.connected')} />}
        />
        <ListRow
          icon={RefreshCw}
          title={t('withings.lastSync')}
          value={formatLastSync(localizer, status.lastSyncAt)}
        />
        <ListRow
          icon={Activity}
          title={t('withings.recordingCount')}
          value={formatNumber(recordingCount)}
        />
      </ListSection>
      <View className="gap-2 pt-2">
        <Button
          label={t('withings.syncNow')}
          isBusy={isImporting}
          onPress={() => startImport('refresh')}
        />
        <DisconnectButton variant="outline" />
      </View>
    </ScrollContent>
  );
}
