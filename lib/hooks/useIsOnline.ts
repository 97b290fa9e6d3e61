import { useEffect, useState } from 'react';

import { useDependencies } from './useDependencies';

export function useIsOnline(): boolean {
  const { network } = useDependencies();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.subscribeToStatus(setIsOnline);
  }, [network]);
  return isOnline;
}
