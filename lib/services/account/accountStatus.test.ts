import { CloudError } from '@/lib/backup/cloudError';
import { createMemoryAccount } from '@/tests/support/backup/memoryAccount';
import { PASSWORD } from '@/tests/support/backup/phone';

import { getAccountStatus } from './accountStatus';
import { signIn, signOut } from './authentication';
import { deleteCloudData } from './deleteCloudData';

/** Firebase signs every phone out after a password reset. */
async function createAccountAfterReset() {
  const { phone, backend, credentials: oldCredentials } = await createMemoryAccount([]);
  const credentials = { ...oldCredentials, password: 'a password after the reset' };
  backend.accounts.get(credentials.email)!.password = credentials.password;
  await phone.cloud.auth.signOut();
  return { phone, credentials };
}

test('is locked when Firebase has ended the session', async () => {
  const { phone, credentials } = await createAccountAfterReset();

  expect(await getAccountStatus(phone)).toEqual({ state: 'locked', email: credentials.email });
});

test('is locked when a sign-in failed before it wrapped the key with the new password', async () => {
  const { phone, credentials } = await createAccountAfterReset();
  jest.spyOn(phone.cloud.documents, 'commitWrites').mockRejectedValue(new CloudError('offline'));

  await expect(signIn(phone, credentials)).rejects.toMatchObject({ reason: 'offline' });

  expect(await getAccountStatus(phone)).toMatchObject({ state: 'locked' });
});

test('is active after a sign-in with the new password', async () => {
  const { phone, credentials } = await createAccountAfterReset();

  await signIn(phone, credentials);

  expect(await getAccountStatus(phone)).toMatchObject({ state: 'active' });
});

test.each([
  ['signOut', signOut],
  ['deleteCloudData', (phone) => deleteCloudData(phone, PASSWORD)],
])('is signedOut after %s', async (_name, endSession) => {
  const { phone } = await createMemoryAccount([]);

  await endSession(phone);

  expect(await getAccountStatus(phone)).toEqual({ state: 'signedOut' });
});
