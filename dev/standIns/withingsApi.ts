import type { AuthBrowser } from '@/types/device';
import type { WithingsApi, WithingsHeader, WithingsLinkStatus } from '@/types/withings';

import { createHeartItems, generateSignalUv, MOCK_SAMPLE_RATE_HZ } from '../withings/recordings';

export const RETURN_URL = 'beatspan://withings-callback';

/** Ends every flow with `query`. `null` acts as a user who closes the browser. */
export function createFakeAuthBrowser(query: string | null = 'ticket=fake'): AuthBrowser {
  return { returnUrl: RETURN_URL, openAuthSession: async () => query && `${RETURN_URL}?${query}` };
}

/** Replaces the Cloud Functions in scenarios and screen tests, which run without the emulators. */
export function createFakeWithingsApi(recordingCount: number, now: number): WithingsApi {
  let status: WithingsLinkStatus = 'revoked';
  const headers = createHeartItems(recordingCount, now).map<WithingsHeader>((item) => ({
    externalId: String(item.ecg?.signalid),
    startedAt: item.timestamp * 1000,
    deviceClassification: 'afibNegative',
  }));

  return {
    startAuthorization: async () => 'about:blank',
    async finishAuthorization() {
      status = 'connected';
    },
    claimLink: async () => status,
    listHeaders: async () => ({ headers, nextOffset: null }),
    downloadRecordings: async (pageHeaders) =>
      pageHeaders.map((header) => ({
        ...header,
        sampleRateHz: MOCK_SAMPLE_RATE_HZ,
        samplesUv: generateSignalUv(Number(header.externalId)),
      })),
    async disconnect() {
      status = 'revoked';
    },
  };
}
