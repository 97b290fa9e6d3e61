import pTimeout from 'p-timeout';

import { CloudError } from './cloudError';

const ACCOUNT_TIMEOUT_MS = 15_000;

/** Rejects with reason `timeout` after `timeoutMs`. The request itself continues. */
export function applyTimeout<Result>(
  request: Promise<Result>,
  timeoutMs = ACCOUNT_TIMEOUT_MS,
): Promise<Result> {
  return pTimeout(request, { milliseconds: timeoutMs, message: new CloudError('timeout') });
}
