import {
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '@/lib/stores/toast';
import type { ServiceDependencies } from '@/types/dependencies';

import { useServiceDependencies } from './useDependencies';
import { useLocalizer } from './useLocalizer';

export function useServiceQuery<Result>(
  queryKey: QueryKey,
  service: (dependencies: ServiceDependencies) => Promise<Result>,
  options?: Partial<UseQueryOptions<Result>>,
): UseQueryResult<Result> {
  const dependencies = useServiceDependencies();
  return useQuery({ queryKey, queryFn: () => service(dependencies), ...options });
}

/** A failure shows the "Could not save" toast unless `options` has an `onError` key. */
export function useServiceMutation<Result, Variables = void>(
  service: (dependencies: ServiceDependencies, variables: Variables) => Promise<Result>,
  options?: UseMutationOptions<Result, Error, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const dependencies = useServiceDependencies();
  const { t } = useLocalizer();
  return useMutation({
    mutationFn: (variables) => service(dependencies, variables),
    onError: () => showToast({ message: t('common.saveFailed') }),
    ...options,
  });
}
