import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import type { WithingsFailureReason } from '@/types/withings';

const ERROR_CODES: Record<WithingsFailureReason, FunctionsErrorCode> = {
  linkExpired: 'failed-precondition',
  authorizationInvalid: 'failed-precondition',
  rateLimited: 'resource-exhausted',
  notPermitted: 'permission-denied',
  unavailable: 'unavailable',
};

/** An expected failure. `message` is logged and sent to the app, so it holds no token or signal. */
export class CallableError extends HttpsError {
  constructor(
    readonly reason: WithingsFailureReason,
    message: string,
  ) {
    super(ERROR_CODES[reason], message, { reason });
  }
}

/** The Withings API timed out or did not answer in its own format. */
export class NoReplyError extends CallableError {
  constructor(message: string) {
    super('unavailable', message);
  }
}

export function hasReason(error: unknown, reason: WithingsFailureReason): boolean {
  return error instanceof CallableError && error.reason === reason;
}
