import type { WithingsFailureReason } from '@/types/withings';

export type WithingsErrorReason = WithingsFailureReason | 'offline';

export class WithingsError extends Error {
  constructor(
    readonly reason: WithingsErrorReason,
    options?: ErrorOptions,
  ) {
    super(`The Withings request failed with reason ${reason}`, options);
    this.name = 'WithingsError';
  }
}

export function getWithingsErrorReason(error: unknown): WithingsErrorReason {
  return error instanceof WithingsError ? error.reason : 'unavailable';
}
