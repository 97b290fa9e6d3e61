import { sort } from 'd3-array';

import type { ServiceDependencies } from '@/types/dependencies';
import type { WithingsApi, WithingsHeader, WithingsRecording } from '@/types/withings';

import type { EcgFeed, FeedRequest, PendingEcg } from '../import/ecgFeed';
import { recordCompletedSync } from '../sourceLinks';
import { getOwnerUid, markLinkExpired, updateWithingsOwner } from './linkOwner';
import { requireOnline } from './requireOnline';
import { getWithingsErrorReason, WithingsError } from './withingsError';
import { isSyncQueued, isWithingsConnected, saveSyncFailure } from './withingsStatus';

/** The most that `withingsSync` accepts in one call. */
const DOWNLOAD_PAGE_SIZE = 10;
const LEAD_LABEL = 'I';

async function readEcgs(dependencies: ServiceDependencies, request: FeedRequest): Promise<void> {
  const { cloud } = dependencies;
  if (!cloud) return;
  let ownerUid: string | null = null;
  try {
    await requireOnline(dependencies);
    await updateWithingsOwner(dependencies);
    if (!(await isWithingsConnected(dependencies))) return;
    ownerUid = await getOwnerUid(dependencies);
    await saveSyncFailure(dependencies, null);

    const failedCount = await importUnknownRecordings(cloud.withings, request);
    if (failedCount > 0) await saveSyncFailure(dependencies, 'incomplete');
    else await recordCompletedSync(dependencies, 'withings');
  } catch (error) {
    const reason = getWithingsErrorReason(error);
    if (reason === 'linkExpired' || reason === 'authorizationInvalid') {
      return markLinkExpired(dependencies, ownerUid);
    }
    if (!(await isWithingsConnected(dependencies))) return;
    await saveSyncFailure(dependencies, reason);
    if (!isSyncQueued(reason)) throw error;
  }
}

/** Returns the number of recordings that failed. */
async function importUnknownRecordings(
  api: WithingsApi,
  { knownExternalIds, importPage }: FeedRequest,
): Promise<number> {
  const headers = await listAllHeaders(api);
  const pendingHeaders = sort(
    headers.filter(({ externalId }) => !knownExternalIds.has(externalId)),
    ({ startedAt }) => -startedAt,
  );

  let failedCount = 0;
  while (pendingHeaders.length > 0) {
    const pageHeaders = pendingHeaders.splice(0, DOWNLOAD_PAGE_SIZE);
    const recordings = await api.downloadRecordings(pageHeaders);
    const ecgs = pageHeaders.map((header) => createPendingEcg(header, recordings));
    failedCount += (await importPage(ecgs, pendingHeaders.length)).failedCount;
  }
  return failedCount;
}

/** Lists the whole history, because Withings has no cursor that covers late uploads. */
async function listAllHeaders(api: WithingsApi): Promise<WithingsHeader[]> {
  // An upload during the listing shifts the pages, so an id can appear twice.
  const headersById = new Map<string, WithingsHeader>();
  let offset: number | null = null;
  do {
    const { headers, nextOffset } = await api.listHeaders(offset);
    for (const header of headers) headersById.set(header.externalId, header);
    offset = nextOffset;
  } while (offset);
  return [...headersById.values()];
}

function createPendingEcg(header: WithingsHeader, recordings: WithingsRecording[]): PendingEcg {
  const recording = recordings.find(({ externalId }) => externalId === header.externalId);
  return {
    header: { ...header, sampleRateHz: recording?.sampleRateHz ?? null, leadLabel: LEAD_LABEL },
    async loadSamples() {
      if (!recording) throw new WithingsError('unavailable');
      return { samplesUv: Float32Array.from(recording.samplesUv) };
    },
  };
}

export const withingsFeed: EcgFeed = { source: 'withings', readEcgs };
