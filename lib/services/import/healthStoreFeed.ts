import { millisecondsInDay } from 'date-fns/constants';

import type { ServiceDependencies } from '@/types/dependencies';

import { getHealthStatus } from '../healthAccess';
import { recordCompletedSync, setSourceStatus } from '../sourceLinks';
import type { EcgFeed, FeedRequest } from './ecgFeed';

/** A watch can deliver a recording long after it was made. */
const LATE_ARRIVAL_MARGIN_MS = 30 * millisecondsInDay;

async function readEcgs(
  dependencies: ServiceDependencies,
  { trigger, knownExternalIds, importPage }: FeedRequest,
): Promise<void> {
  const { healthStore } = dependencies;
  const { access, canConnect, lastSyncAt } = await getHealthStatus(dependencies);
  if (access === 'unavailable' || canConnect) return;

  const isIncremental = trigger === 'foreground' && lastSyncAt !== null;
  const recentHeaders = isIncremental
    ? await healthStore.listEcg(lastSyncAt - LATE_ARRIVAL_MARGIN_MS)
    : [];
  const headers = recentHeaders.length > 0 ? recentHeaders : await healthStore.listEcg(null);
  if (headers.length === 0) {
    // iOS lists nothing after access is refused or withdrawn. Clearing `lastSyncAt` makes access
    // `unknown`, and the next import then lists the whole history.
    if (access === 'granted') await setSourceStatus(dependencies, 'healthstore', 'connected');
    return;
  }
  // Recordings after a refusal mean that access was granted in the phone's settings.
  if (access === 'denied') await setSourceStatus(dependencies, 'healthstore', 'connected');

  const { failedCount } = await importPage(
    headers
      .filter(({ externalId }) => !knownExternalIds.has(externalId))
      .map((header) => ({ header, loadSamples: () => healthStore.loadSamples(header.externalId) })),
  );
  if (failedCount === 0) await recordCompletedSync(dependencies, 'healthstore');
}

export const healthStoreFeed: EcgFeed = { source: 'healthstore', readEcgs };
