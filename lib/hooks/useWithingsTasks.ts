import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';

import { updateWithingsOwner } from '@/lib/services/withings/linkOwner';

import { useDependencies } from './useDependencies';
import { useIsImporting, useStartImport } from './useImport';
import { useIsOnline } from './useIsOnline';
import { useServiceMutation } from './useService';
import { useWithingsStatus } from './useWithings';

/** Updates the link after a sign-in or sign-out. The next sync repeats an update that failed. */
export function useWithingsOwnerUpdate(): void {
  const { cloud } = useDependencies();
  const { mutate } = useServiceMutation(updateWithingsOwner, { onError: undefined });
  useEffect(() => cloud?.auth.subscribeToUser(() => mutate()), [cloud, mutate]);
}

/** Resumes an unfinished sync when the network returns or the per-minute rate limit has reset. */
export function useQueuedWithingsSync(): void {
  const syncFailure = useWithingsStatus().data?.syncFailure;
  const isOnline = useIsOnline();
  const startImport = useStartImport();
  const isImporting = useIsImporting();
  const resumeSync = useEffectEvent(() => {
    if (syncFailure && !isImporting) startImport('foreground');
  });

  useEffect(() => {
    if (isOnline) resumeSync();
  }, [isOnline]);

  useEffect(() => {
    if (syncFailure !== 'rateLimited' || isImporting) return;
    const timeoutId = setTimeout(() => resumeSync(), millisecondsInMinute);
    return () => clearTimeout(timeoutId);
  }, [syncFailure, isImporting]);
}
