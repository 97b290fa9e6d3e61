import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { connectWithings } from '@/lib/services/withings/connectWithings';
import { disconnectWithings } from '@/lib/services/withings/disconnectWithings';
import { getWithingsErrorReason } from '@/lib/services/withings/withingsError';
import { getWithingsStatus, type WithingsStatus } from '@/lib/services/withings/withingsStatus';
import { useImportStatus } from '@/lib/stores/importStatus';
import { showToast } from '@/lib/stores/toast';
import { NO_FILTERS } from '@/lib/trends/periods';

import { queryKeys } from './queryKeys';
import { useLocalizer } from './useLocalizer';
import { useRecordingCount } from './useRecordings';
import { useServiceMutation, useServiceQuery } from './useService';

type ConnectFailure = 'denied' | 'offline' | 'failed';

interface ConnectWithings {
  connect: () => void;
  isConnecting: boolean;
  /** `null` also after the user closed the browser, which needs no message. */
  failure: ConnectFailure | null;
}

export function useWithingsStatus(): UseQueryResult<WithingsStatus> {
  return useServiceQuery(queryKeys.withingsStatus, getWithingsStatus);
}

/** Returns the number of stored Withings recordings, which rises while an import runs. */
export function useWithingsRecordingCount(): number | null {
  const { data = null, refetch } = useRecordingCount({ ...NO_FILTERS, source: 'withings' });
  useEffect(() => useImportStatus.subscribe(() => void refetch()), [refetch]);
  return data;
}

export function useConnectWithings(onConnected?: () => void): ConnectWithings {
  const { mutate, isPending, data, error } = useServiceMutation(connectWithings, {
    onSuccess: (outcome) => {
      if (outcome === 'connected') onConnected?.();
    },
    onError: undefined,
  });

  function getFailure(): ConnectFailure | null {
    if (error) return getWithingsErrorReason(error) === 'offline' ? 'offline' : 'failed';
    return data === 'denied' ? 'denied' : null;
  }

  return { connect: mutate, isConnecting: isPending, failure: getFailure() };
}

export function useDisconnectWithings(): UseMutationResult<void, Error, void> {
  const { t } = useLocalizer();
  return useServiceMutation(disconnectWithings, {
    onSuccess: () => showToast({ message: t('withings.disconnected') }),
    onError: () => showToast({ message: t('withings.disconnectFailed') }),
  });
}
