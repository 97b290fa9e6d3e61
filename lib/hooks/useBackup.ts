import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getCloudErrorReason } from '@/lib/backup/cloudError';
import { isSyncDue } from '@/lib/services/account/accountStatus';
import { syncBackup, type SyncOptions } from '@/lib/services/backup/syncBackup';
import { useSyncStatus } from '@/lib/stores/syncStatus';
import type { ServiceDependencies } from '@/types/dependencies';

import { queryKeys } from './queryKeys';
import { useAccountStatus } from './useAccountStatus';
import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';
import { useIsOnline } from './useIsOnline';
import { useServiceMutation } from './useService';

/** Lets changes that follow each other share one upload. */
const UPLOAD_DELAY_MS = 2000;
const RETRY_DELAY_MS = 60_000;

async function syncWithStatus(
  dependencies: ServiceDependencies,
  options: SyncOptions,
): Promise<void> {
  useSyncStatus.setState({ isSyncing: true });
  try {
    await syncBackup(dependencies, {
      ...options,
      onProgress: (progress) => useSyncStatus.setState({ progress, failureReason: null }),
    });
    useSyncStatus.setState({ failureReason: null });
  } catch (error) {
    useSyncStatus.setState({ failureReason: getCloudErrorReason(error) });
    throw error;
  }
}

/** Runs one sync at a time and publishes its progress and result in `useSyncStatus`. */
export function useSyncBackup(): UseMutationResult<void, Error, SyncOptions> {
  return useServiceMutation(syncWithStatus, {
    scope: { id: 'backup' },
    onError: undefined,
    // This runs after the queries have been read again, so no outdated status shows in between.
    onSettled: () => useSyncStatus.setState({ isSyncing: false, progress: null }),
  });
}

function useAuthSubscription(): void {
  const { cloud } = useDependencies();
  const queryClient = useQueryClient();
  useEffect(() => {
    useSyncStatus.setState(useSyncStatus.getInitialState());
    return cloud?.auth.subscribeToUser(() => {
      useSyncStatus.setState({ isAuthReady: true, failureReason: null });
      void queryClient.invalidateQueries({ queryKey: queryKeys.accountStatus });
    });
  }, [cloud, queryClient]);
}

/** Syncs after sign-in, after each change, on foreground, on reconnection and after a failure. */
export function useAutomaticBackup(): void {
  useAuthSubscription();
  const { data: status } = useAccountStatus();
  const { mutate, isPending } = useSyncBackup();
  const isOnline = useIsOnline();
  const hasFailed = useSyncStatus(({ failureReason }) => failureReason !== null);
  const isActive = status?.state === 'active';
  const isDue = isActive && isSyncDue(status);

  function startSync(): void {
    if (isActive && !isPending) mutate({});
  }
  const onTrigger = useEffectEvent(startSync);

  useForegroundEffect(startSync);
  useEffect(() => onTrigger(), [isActive, isOnline]);
  useEffect(() => {
    if (!isDue || !isOnline || isPending) return;
    const timer = setTimeout(onTrigger, hasFailed ? RETRY_DELAY_MS : UPLOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDue, isOnline, isPending, hasFailed]);
}
