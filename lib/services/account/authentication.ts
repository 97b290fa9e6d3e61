import { CloudError } from '@/lib/backup/cloudError';
import type { AuthUser, Credentials } from '@/types/account';
import type { PlatformDependencies } from '@/types/dependencies';

import { applyTimeout } from './applyTimeout';
import { emailSchema, MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from './credentials';
import { getAccount, requireCloud } from './currentAccount';
import { fetchKeyDocument } from './keyDocument';
import { type UnlockResult, unlockWithPassword } from './unlock';

/** If `request` succeeds after the timeout, the account is `locked` until the next sign-in. */
async function completeSignIn(
  dependencies: PlatformDependencies,
  request: Promise<AuthUser>,
  password: string,
): Promise<UnlockResult> {
  const keyDocument = await applyTimeout(
    request.then(({ uid }) => fetchKeyDocument(dependencies, uid)),
  );
  // Firebase's reset page accepts 6 characters by default, which is too weak to wrap the key.
  if (password.length < MIN_PASSWORD_LENGTH) {
    await signOut(dependencies);
    throw new CloudError('shortPassword');
  }
  return unlockWithPassword(dependencies, keyDocument, password);
}

export async function signIn(
  dependencies: PlatformDependencies,
  input: Credentials,
): Promise<UnlockResult> {
  const credentials = signInSchema.parse(input);
  const request = requireCloud(dependencies).auth.signIn(credentials);
  return completeSignIn(dependencies, request, credentials.password);
}

export async function signUp(
  dependencies: PlatformDependencies,
  input: Credentials,
): Promise<UnlockResult> {
  const credentials = signUpSchema.parse(input);
  const account = await getAccount(dependencies);
  // An earlier attempt created the user and then failed to store the key.
  if (account?.email === credentials.email.toLowerCase()) return signIn(dependencies, credentials);
  const request = requireCloud(dependencies).auth.signUp(credentials);
  return completeSignIn(dependencies, request, credentials.password);
}

/** Keeps the local data and its queue, which continues to collect changes. */
export function signOut(dependencies: PlatformDependencies): Promise<void> {
  return requireCloud(dependencies).auth.signOut();
}

export async function sendPasswordReset(
  dependencies: PlatformDependencies,
  request: { email: string; language: string },
): Promise<void> {
  const { email } = emailSchema.parse(request);
  await applyTimeout(requireCloud(dependencies).auth.sendPasswordReset(email, request.language));
}
