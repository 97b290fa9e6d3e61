import { createContext } from 'react';

import type { AppDependencies, ServiceDependencies } from '@/types/dependencies';

import { useRequiredContext } from './useRequiredContext';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export const ServiceDependenciesContext = createContext<ServiceDependencies | null>(null);

/** Returns what the entry point handed in. */
export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}

/** Returns the dependencies with the unlocked storage. Available below `StorageGate`. */
export function useServiceDependencies(): ServiceDependencies {
  return useRequiredContext(ServiceDependenciesContext, 'ServiceDependenciesContext');
}
