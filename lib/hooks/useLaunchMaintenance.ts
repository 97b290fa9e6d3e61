import { useEffect } from 'react';

import { runLaunchMaintenance } from '@/lib/services/maintenance';

import { useServiceMutation } from './useService';

/** A failure shows no message, because the next launch repeats the work. */
export function useLaunchMaintenance(): void {
  const { mutate } = useServiceMutation(runLaunchMaintenance, { onError: undefined });
  useEffect(() => mutate(), [mutate]);
}
