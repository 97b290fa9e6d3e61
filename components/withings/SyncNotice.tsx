import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { SyncFailure } from '@/lib/services/withings/withingsStatus';
import { useImportStatus } from '@/lib/stores/importStatus';

/** Shows the progress of a running sync, or why the last one did not complete. */
export function SyncNotice({ failure }: { failure: SyncFailure | null }): ReactElement | null {
  const { t, formatNumber } = useLocalizer();
  const isOnline = useIsOnline();
  const progress = useImportStatus((status) => status.progress);

  if (progress?.source === 'withings') {
    const { completedCount, totalCount } = progress;
    const message = t('withings.syncProgress', {
      completed: formatNumber(completedCount),
      total: formatNumber(totalCount),
    });
    return (
      <Notice icon={RefreshCw} tone="accent" message={message}>
        <ProgressBar label={message} completedCount={completedCount} totalCount={totalCount} />
      </Notice>
    );
  }
  if (!isOnline || failure === 'offline') {
    return <Notice icon={CloudOff} tone="warning" message={t('common.offline')} />;
  }
  if (!failure) return null;
  return <Notice icon={CircleAlert} tone="warning" message={t(`withings.syncErrors.${failure}`)} />;
}
