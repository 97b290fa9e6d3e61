import { useMutation, useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { queryKeys } from '@/lib/hooks/queryKeys';
import { ServiceDependenciesContext, useDependencies } from '@/lib/hooks/useDependencies';
import { archiveStorage, openStorage } from '@/lib/services/storage';

import { StorageLocked } from './StorageLocked';

/** Opens the database, and shows the recovery screen instead of `children` while it is locked. */
export function StorageGate({ children }: { children: ReactNode }): ReactElement | null {
  const dependencies = useDependencies();
  const { data, error, isFetched, refetch } = useQuery({
    queryKey: queryKeys.storage,
    queryFn: async () => ({ ...dependencies, ...(await openStorage(dependencies)) }),
    staleTime: 'static',
    structuralSharing: false,
  });
  const archive = useMutation({
    mutationFn: () => archiveStorage(dependencies),
    onSettled: () => refetch(),
  });

  useEffect(() => {
    if (isFetched) hideSplashScreen();
  }, [isFetched]);

  if (data) return <ServiceDependenciesContext value={data}>{children}</ServiceDependenciesContext>;
  return error && <StorageLocked error={error} onRetry={refetch} onStartAgain={archive.mutate} />;
}
