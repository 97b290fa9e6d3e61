import type { UseMutationResult } from '@tanstack/react-query';

import { connectHealthStore } from '@/lib/services/healthAccess';
import { showToast } from '@/lib/stores/toast';

import { useLocalizer } from './useLocalizer';
import { useServiceMutation } from './useService';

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
