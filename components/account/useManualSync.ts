import { getCloudErrorReason } from '@/lib/backup/cloudError';
import { useSyncBackup } from '@/lib/hooks/useBackup';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { showToast } from '@/lib/stores/toast';

import { describeCloudError } from './describeCloudError';

interface ManualSync {
  startSync: () => void;
  isPending: boolean;
}

/** A sync that the user starts. A toast reports how it ended. */
export function useManualSync({ repeatsRestore }: { repeatsRestore: boolean }): ManualSync {
  const { t } = useLocalizer();
  const { mutate, isPending } = useSyncBackup();
  const successMessage = t(repeatsRestore ? 'account.status.restored' : 'account.status.upToDate');

  function startSync(): void {
    mutate(
      { repeatsRestore },
      {
        onSuccess: () => showToast({ message: successMessage }),
        onError: (error) =>
          showToast({ message: describeCloudError(t, getCloudErrorReason(error)) }),
      },
    );
  }

  return { startSync, isPending };
}
