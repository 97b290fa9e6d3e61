import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useSyncStatus } from '@/lib/stores/syncStatus';
import type { ActiveAccountStatus } from '@/types/account';

import { describeCloudError } from './describeCloudError';
import { summarizeBackup } from './summarizeBackup';
import { useManualSync } from './useManualSync';

export function BackupStatusCard({ status }: { status: ActiveAccountStatus }): ReactElement {
  const localizer = useLocalizer();
  const { getNow } = useDependencies();
  const syncStatus = useSyncStatus();
  const { startSync, isPending } = useManualSync({ repeatsRestore: false });
  const { t } = localizer;
  const { progress, isSyncing } = syncStatus;
  const { failureReason, detail, ...summary } = summarizeBackup(
    localizer,
    status,
    syncStatus,
    getNow(),
  );
  return (
    <SummaryCard {...summary} body={detail}>
      {progress && <ProgressBar label={summary.title} {...progress} />}
      {failureReason && (
        <Notice
          icon={RefreshCw}
          tone="warning"
          title={describeCloudError(t, failureReason)}
          message={t('account.status.willRetry')}
        />
      )}
      <Button
        label={t('account.actions.backUpNow')}
        isBusy={isPending}
        disabled={isSyncing && !isPending}
        onPress={startSync}
      />
    </SummaryCard>
  );
}
