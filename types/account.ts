import type { RestoreState } from './backup';
import type { Unsubscribe } from './device';

export interface AuthUser {
  uid: string;
  email: string | null;
  isAnonymous: boolean;
}

export interface Credentials {
  email: string;
  password: string;
}

/** Every request rejects with a `CloudError`. */
export interface AuthClient {
  /** Resolves once the persisted sign-in has been read. */
  getUser(): Promise<AuthUser | null>;
  /** Reports the current user, then each sign-in, sign-up and sign-out. */
  subscribeToUser(listener: (user: AuthUser | null) => void): Unsubscribe;
  signInAnonymously(): Promise<AuthUser>;
  /** Keeps the uid of an anonymous user. */
  signUp(credentials: Credentials): Promise<AuthUser>;
  signIn(credentials: Credentials): Promise<AuthUser>;
  signOut(): Promise<void>;
  /** `language` is the BCP 47 tag of the message. */
  sendPasswordReset(email: string, language: string): Promise<void>;
  reauthenticate(credentials: Credentials): Promise<void>;
  deleteUser(): Promise<void>;
}

export interface ActiveAccountStatus {
  state: 'active';
  email: string;
  hasRecoveryCode: boolean;
  recordingCount: number;
  /** Changes that the server has not confirmed. */
  pendingCount: number;
  /** Epoch ms at which the queue was last found empty by a sync. */
  backedUpAt: number | null;
  restore: RestoreState;
}

/**
 * `locked`: the user must enter the password, because this phone lacks the account key, Firebase
 * has ended the session or a sign-in did not complete.
 * `consentRequired`: the local data was last backed up to another account.
 */
export interface PausedAccountStatus {
  state: 'locked' | 'consentRequired';
  email: string;
}

/** An anonymous user counts as `signedOut`. */
export type AccountStatus =
  { state: 'unavailable' } | { state: 'signedOut' } | PausedAccountStatus | ActiveAccountStatus;
