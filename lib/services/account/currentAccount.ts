import { CloudError } from '@/lib/backup/cloudError';
import type { CloudServices } from '@/types/cloud';
import type { PlatformDependencies } from '@/types/dependencies';

export interface Account {
  uid: string;
  email: string;
}

export function requireCloud({ cloud }: PlatformDependencies): CloudServices {
  if (!cloud) throw new Error('cloud is null, because the build has no Firebase configuration');
  return cloud;
}

/** Returns `null` for no user and for an anonymous user. */
export async function getAccount({ cloud }: PlatformDependencies): Promise<Account | null> {
  const user = await cloud?.auth.getUser();
  return user?.email && !user.isAnonymous ? { uid: user.uid, email: user.email } : null;
}

export async function requireAccount(dependencies: PlatformDependencies): Promise<Account> {
  const account = await getAccount(dependencies);
  if (!account) throw new CloudError('signInRequired');
  return account;
}
