import { applyTimeout } from '@/lib/backup/applyTimeout';
import { CloudError } from '@/lib/backup/cloudError';
import type { AuthUser, Credentials } from '@/types/account';
import type { PlatformDependencies } from '@/types/dependencies';

import { emailSchema, MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from './credentials';
import { getAccount, requireCloud } from './currentAccount';
import { fetchKeyDocument } from './keyDocument';
import { removeSignInRecord, saveSignInRecord } from './signInRecord';
import { type UnlockResult, unlockWithPassword } from './unlock';

/**
 * If `request` succeeds too late or a later step fails, the account is `locked` until the next
 * sign-in, because `password` may not open the backup yet.
 */
async function completeSignIn(
  dependencies: PlatformDependencies,
  request: Promise<AuthUser>,
  { email, password }: Credentials,
): Promise<UnlockResult> {
  const keyDocument = await applyTimeout(
    request.then(async ({ uid }) => {
      await saveSignInRecord(dependencies, { email, isComplete: false });
      return fetchKeyDocument(dependencies, uid);
    }),
  );
  // Firebase's reset page accepts 6 characters by default, which is too weak to wrap the key.
  if (password.length < MIN_PASSWORD_LENGTH) {
    await signOut(dependencies);
    throw new CloudError('shortPassword');
  }
  const result = await unlockWithPassword(dependencies, keyDocument, password);
  await saveSignInRecord(dependencies, { email, isComplete: true });
  return result;
}

export async function signIn(
  dependencies: PlatformDependencies,
  input: Credentials,
): Promise<UnlockResult> {
  const credentials = signInSchema.parse(input);
  const request = requireCloud(dependencies).auth.signIn(credentials);
  return completeSignIn(dependencies, request, credentials);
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
  return completeSignIn(dependencies, request, credentials);
}

/** Keeps the local data and its queue, which continues to collect changes. */
export async function signOut(dependencies: PlatformDependencies): Promise<void> {
  await removeSignInRecord(dependencies);
  await requireCloud(dependencies).auth.signOut();
}

export async function sendPasswordReset(
  dependencies: PlatformDependencies,
  request: { email: string; language: string },
): Promise<void> {
  const { email } = emailSchema.parse(request);
  await applyTimeout(requireCloud(dependencies).auth.sendPasswordReset(email, request.language));
}
