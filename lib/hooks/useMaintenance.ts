import { useEffect } from 'react';

import { purgeDeletedRecordings } from '@/lib/services/deletion';
import { runLaunchMaintenance } from '@/lib/services/maintenance';

import { useForegroundEffect } from './useForegroundEffect';
import { useServiceMutation } from './useService';

/** A failure shows no message, because the next run repeats the work. */
export function useMaintenance(): void {
  const { mutate: startLaunchMaintenance } = useServiceMutation(runLaunchMaintenance, {
    onError: undefined,
  });
  const { mutate: startPurge } = useServiceMutation(purgeDeletedRecordings, { onError: undefined });
  useEffect(() => startLaunchMaintenance(), [startLaunchMaintenance]);
  // A suspended app can go without a launch for weeks.
  useForegroundEffect(startPurge);
}
