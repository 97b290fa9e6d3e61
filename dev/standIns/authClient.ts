import { createStore } from 'zustand/vanilla';

import { CloudError } from '@/lib/backup/cloudError';
import type { AuthClient, AuthUser, Credentials } from '@/types/account';

/** By lower-case email address. */
export type MemoryAccounts = Map<string, { uid: string; password: string }>;

let userCount = 0;

function createUid(): string {
  return `user-${++userCount}`;
}

export function createMemoryAuthClient(
  accounts: MemoryAccounts,
  requireOnline: () => Promise<void>,
): AuthClient {
  const userStore = createStore<AuthUser | null>(() => null);

  function setUser<User extends AuthUser | null>(user: User): User {
    userStore.setState(user, true);
    return user;
  }

  async function verifyCredentials({ email, password }: Credentials): Promise<AuthUser> {
    await requireOnline();
    const account = accounts.get(email.toLowerCase());
    if (account?.password !== password) throw new CloudError('invalidCredentials');
    return { uid: account.uid, email: email.toLowerCase(), isAnonymous: false };
  }

  return {
    getUser: async () => userStore.getState(),
    subscribeToUser(listener) {
      listener(userStore.getState());
      return userStore.subscribe((user) => listener(user));
    },
    async signInAnonymously() {
      await requireOnline();
      return setUser({ uid: createUid(), email: null, isAnonymous: true });
    },
    async signUp({ email, password }) {
      await requireOnline();
      if (accounts.has(email.toLowerCase())) throw new CloudError('emailInUse');
      const user = userStore.getState();
      const uid = user?.isAnonymous ? user.uid : createUid();
      accounts.set(email.toLowerCase(), { uid, password });
      return setUser(await verifyCredentials({ email, password }));
    },
    signIn: async (credentials) => setUser(await verifyCredentials(credentials)),
    async signOut() {
      setUser(null);
    },
    sendPasswordReset: requireOnline,
    async reauthenticate(credentials) {
      await verifyCredentials(credentials);
    },
    async deleteUser() {
      await requireOnline();
      accounts.delete(userStore.getState()?.email ?? '');
      setUser(null);
    },
  };
}
