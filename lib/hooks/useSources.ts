import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  connectHealthStore,
  getHealthStatus,
  type HealthStatus,
} from '@/lib/services/healthAccess';
import { getSourceStatus, type SourceStatus } from '@/lib/services/sourceStatus';
import { showToast } from '@/lib/stores/toast';

import { queryKeys } from './queryKeys';
import { useLocalizer } from './useLocalizer';
import { useServiceMutation, useServiceQuery } from './useService';

export function useHealthStatus(): UseQueryResult<HealthStatus> {
  return useServiceQuery(queryKeys.healthStatus, getHealthStatus);
}

export function useSourceStatus(): UseQueryResult<SourceStatus> {
  return useServiceQuery(queryKeys.sourceStatus, getSourceStatus);
}

/** Opens the system's authorization sheet. `onAnswered` is also called after a refusal. */
export function useConnectHealthStore(
  onAnswered: () => void,
): UseMutationResult<void, Error, void> {
  const { t } = useLocalizer();
  return useServiceMutation(connectHealthStore, {
    onSuccess: onAnswered,
    onError: () => showToast({ message: t('recordings.access.requestFailed') }),
  });
}
