export type CloudErrorReason =
  | 'offline'
  | 'timeout'
  | 'refused'
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'shortPassword'
  | 'tooManyRequests'
  | 'userDisabled'
  | 'signInRequired'
  | 'invalidRecoveryCode'
  | 'updateRequired'
  | 'unknown';

export class CloudError extends Error {
  constructor(
    readonly reason: CloudErrorReason,
    options?: ErrorOptions,
  ) {
    super(`The account or backup request failed with reason ${reason}`, options);
    this.name = 'CloudError';
  }
}

export function getCloudErrorReason(error: unknown): CloudErrorReason {
  return error instanceof CloudError ? error.reason : 'unknown';
}
