import { type Functions, httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import { WithingsError } from '@/lib/services/withings/withingsError';
import type { WithingsApi, WithingsConnectRequest, WithingsSyncRequest } from '@/types/withings';

const DEFAULT_TIMEOUT_MS = 45_000;
/** Equals the functions' own timeout. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

interface Requests {
  withingsConnect: WithingsConnectRequest;
  withingsSync: WithingsSyncRequest;
  withingsDisconnect: null;
}

const callableErrorSchema = z.object({
  details: z.object({
    reason: z.enum(['linkExpired', 'authorizationInvalid', 'rateLimited', 'notPermitted']),
  }),
});

export function createWithingsApi(functions: Functions): WithingsApi {
  async function callFunction<Name extends keyof Requests, Result>(
    name: Name,
    request: Requests[Name],
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<Result> {
    const callable = httpsCallable<Requests[Name], Result>(functions, name, { timeout: timeoutMs });
    try {
      return (await callable(request)).data;
    } catch (cause) {
      const reason = callableErrorSchema.safeParse(cause).data?.details.reason ?? 'unavailable';
      throw new WithingsError(reason, { cause });
    }
  }

  return {
    startAuthorization: (returnUrl) =>
      callFunction('withingsConnect', { step: 'start', returnUrl }),
    finishAuthorization: (ticket, transferKey) =>
      callFunction('withingsConnect', { step: 'finish', ticket, transferKey }),
    claimLink: (transferKey) => callFunction('withingsConnect', { step: 'claim', transferKey }),
    listHeaders: (offset) => callFunction('withingsSync', { step: 'list', offset }),
    downloadRecordings: (headers) =>
      callFunction('withingsSync', { step: 'download', headers }, DOWNLOAD_TIMEOUT_MS),
    disconnect: () => callFunction('withingsDisconnect', null),
  };
}
