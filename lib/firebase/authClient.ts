import {
  type Auth,
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  linkWithCredential,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInAnonymously,
  signInWithEmailAndPassword,
  signOut,
  type User,
  type UserCredential,
} from 'firebase/auth';

import { CloudError } from '@/lib/backup/cloudError';
import type { AuthClient, AuthUser } from '@/types/account';

import { throwCloudError } from './errors';

function convertUser({ uid, email, isAnonymous }: User): AuthUser {
  return { uid, email, isAnonymous };
}

function resolveUser(request: Promise<UserCredential>): Promise<AuthUser> {
  return request.then(({ user }) => convertUser(user), throwCloudError);
}

export function createAuthClient(auth: Auth): AuthClient {
  // Linking keeps the uid, so `onAuthStateChanged` does not report it.
  const linkListeners = new Set<(user: AuthUser) => void>();

  async function getCurrentUser(): Promise<User | null> {
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function requireCurrentUser(): Promise<User> {
    const user = await getCurrentUser();
    if (!user) throw new CloudError('signInRequired');
    return user;
  }

  return {
    async getUser() {
      const user = await getCurrentUser();
      return user && convertUser(user);
    },

    subscribeToUser(listener) {
      const unsubscribe = onAuthStateChanged(auth, (user) => listener(user && convertUser(user)));
      linkListeners.add(listener);
      return () => {
        unsubscribe();
        linkListeners.delete(listener);
      };
    },

    signInAnonymously: () => resolveUser(signInAnonymously(auth)),

    async signUp({ email, password }) {
      const user = await getCurrentUser();
      if (!user?.isAnonymous) {
        return resolveUser(createUserWithEmailAndPassword(auth, email, password));
      }
      const credential = EmailAuthProvider.credential(email, password);
      const linkedUser = await resolveUser(linkWithCredential(user, credential));
      linkListeners.forEach((listener) => listener(linkedUser));
      return linkedUser;
    },

    signIn: ({ email, password }) => resolveUser(signInWithEmailAndPassword(auth, email, password)),

    signOut: () => signOut(auth).catch(throwCloudError),

    sendPasswordReset(email, language) {
      auth.languageCode = language;
      return sendPasswordResetEmail(auth, email).catch(throwCloudError);
    },

    async reauthenticate({ email, password }) {
      const user = await requireCurrentUser();
      const credential = EmailAuthProvider.credential(email, password);
      await reauthenticateWithCredential(user, credential).catch(throwCloudError);
    },

    deleteUser: async () => deleteUser(await requireCurrentUser()).catch(throwCloudError),
  };
}
