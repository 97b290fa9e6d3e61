import type { ServiceDependencies } from '@/types/dependencies';
import type { HealthAccess } from '@/types/healthStore';

import { getSourceLink, setSourceStatus } from './sourceLinks';

export interface HealthStatus {
  access: HealthAccess;
  /** True when `connectHealthStore` can give access, false when only the phone's settings can. */
  canConnect: boolean;
  lastSyncAt: number | null;
}

/** iOS hides a refused read permission, so access is `unknown` until a recording has arrived. */
export async function getHealthStatus(dependencies: ServiceDependencies): Promise<HealthStatus> {
  const { healthStore } = dependencies;
  if (!healthStore.isAvailable()) {
    return { access: 'unavailable', canConnect: false, lastSyncAt: null };
  }
  const link = await getSourceLink(dependencies, 'healthstore');
  // A database that moved to a new phone can hold a link that this phone never authorized.
  if (!link || link.status === 'revoked' || !(await healthStore.wasAuthorizationRequested())) {
    return { access: 'denied', canConnect: true, lastSyncAt: null };
  }
  const { status, lastSyncAt } = link;
  if (status === 'expired') return { access: 'denied', canConnect: false, lastSyncAt };
  return { access: lastSyncAt === null ? 'unknown' : 'granted', canConnect: false, lastSyncAt };
}

/** Requests authorization. The link is `expired` when the store refuses. */
export async function connectHealthStore(dependencies: ServiceDependencies): Promise<void> {
  const isAuthorized = await dependencies.healthStore.requestAuthorization();
  await setSourceStatus(dependencies, 'healthstore', isAuthorized ? 'connected' : 'expired');
}

/** Stops importing. Stored recordings stay. */
export function disconnectHealthStore(dependencies: ServiceDependencies): Promise<void> {
  return setSourceStatus(dependencies, 'healthstore', 'revoked');
}
