import pTimeout from 'p-timeout';

import { CloudError } from '@/lib/backup/cloudError';

const ACCOUNT_TIMEOUT_MS = 15_000;

/** Rejects with reason `timeout` after `ACCOUNT_TIMEOUT_MS`. The request itself continues. */
export function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return pTimeout(request, {
    milliseconds: ACCOUNT_TIMEOUT_MS,
    message: new CloudError('timeout'),
  });
}
