import { FirebaseError } from 'firebase/app';

import { CloudError, type CloudErrorReason } from '@/lib/backup/cloudError';

const REASONS_BY_CODE: Partial<Record<string, CloudErrorReason>> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'timeout',
  'auth/invalid-credential': 'invalidCredentials',
  // These two replace `invalid-credential` in a project without email enumeration protection.
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/credential-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'userDisabled',
  'auth/user-token-expired': 'signInRequired',
  'auth/requires-recent-login': 'signInRequired',
  'auth/operation-not-allowed': 'refused',
  'permission-denied': 'refused',
  'resource-exhausted': 'refused',
  'deadline-exceeded': 'timeout',
  unauthenticated: 'signInRequired',
  unavailable: 'offline',
  // Firestore Lite reports a failed `fetch`, which has no HTTP status, with this code.
  unknown: 'offline',
};

export function throwCloudError(cause: unknown): never {
  const reason = cause instanceof FirebaseError ? REASONS_BY_CODE[cause.code] : undefined;
  throw new CloudError(reason ?? 'unknown', { cause });
}
