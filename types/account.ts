import type { Unsubscribe } from './device';

export interface AuthUser {
  uid: string;
  email: string | null;
  isAnonymous: boolean;
}

export interface AuthClient {
  /** Resolves once the persisted sign-in has been read. */
  getUser(): Promise<AuthUser | null>;
  subscribeToUser(listener: (user: AuthUser | null) => void): Unsubscribe;
  signInAnonymously(): Promise<AuthUser>;
}
