import type { UseMutationResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/lib/hooks/useService';
import type { ServiceDependencies } from '@/types/dependencies';

/**
 * A mutation for an account form, which shows the error itself. The variables hold a password, so
 * they leave the cache with the screen. The return key cannot start a second request.
 */
export function useAccountRequest<Result, Variables>(
  service: (dependencies: ServiceDependencies, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const mutation = useServiceMutation(service, { onError: undefined, gcTime: 0 });
  return {
    ...mutation,
    mutate(...parameters) {
      if (!mutation.isPending) mutation.mutate(...parameters);
    },
  };
}
