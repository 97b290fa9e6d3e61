import type { ServiceDependencies } from '@/types/dependencies';
import type { WithingsLinkStatus } from '@/types/withings';

import { getSourceLink, setSourceStatus } from '../sourceLinks';

const SYNC_FAILURE_KEY = 'withingsSyncFailure';

/** `incomplete` means that some recordings could not be downloaded or stored. */
export type SyncFailure = 'offline' | 'rateLimited' | 'notPermitted' | 'unavailable' | 'incomplete';

export interface WithingsStatus {
  /** `unavailable` means that the build has no Firebase configuration. */
  state: 'unavailable' | 'disconnected' | 'connected' | 'expired';
  lastSyncAt: number | null;
  /** Why the latest sync did not complete. */
  syncFailure: SyncFailure | null;
}

export async function getWithingsStatus(
  dependencies: ServiceDependencies,
): Promise<WithingsStatus> {
  if (!dependencies.cloud) return { state: 'unavailable', lastSyncAt: null, syncFailure: null };
  const link = await getSourceLink(dependencies, 'withings');
  const syncFailure = await dependencies.keyValueStore.getItem(SYNC_FAILURE_KEY);
  return {
    state: !link || link.status === 'revoked' ? 'disconnected' : link.status,
    lastSyncAt: link?.lastSyncAt ?? null,
    syncFailure: link?.status === 'connected' ? (syncFailure as SyncFailure | null) : null,
  };
}

export async function isWithingsConnected(dependencies: ServiceDependencies): Promise<boolean> {
  return (await getWithingsStatus(dependencies)).state === 'connected';
}

export async function saveLinkStatus(
  dependencies: ServiceDependencies,
  status: WithingsLinkStatus,
): Promise<void> {
  await saveSyncFailure(dependencies, null);
  await setSourceStatus(dependencies, 'withings', status);
}

export function saveSyncFailure(
  { keyValueStore }: ServiceDependencies,
  failure: SyncFailure | null,
): Promise<void> {
  return failure
    ? keyValueStore.setItem(SYNC_FAILURE_KEY, failure)
    : keyValueStore.removeItem(SYNC_FAILURE_KEY);
}

/** The app resumes a queued sync by itself, so it is not reported as an error. */
export function isSyncQueued(failure: SyncFailure | null): boolean {
  return failure === 'offline' || failure === 'rateLimited';
}
