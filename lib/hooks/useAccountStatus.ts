import type { UseQueryResult } from '@tanstack/react-query';

import { getAccountStatus } from '@/lib/services/account/accountStatus';
import { useSyncStatus } from '@/lib/stores/syncStatus';
import type { AccountStatus } from '@/types/account';

import { queryKeys } from './queryKeys';
import { useDependencies } from './useDependencies';
import { useServiceQuery } from './useService';

/**
 * At launch, Firebase asks the server about a persisted user before it reports that user. The query
 * is disabled until then, because every local save waits for the running queries.
 */
export function useAccountStatus(): UseQueryResult<AccountStatus> {
  const { cloud } = useDependencies();
  const isAuthReady = useSyncStatus((status) => status.isAuthReady);
  return useServiceQuery(queryKeys.accountStatus, getAccountStatus, {
    enabled: isAuthReady || cloud === null,
  });
}
