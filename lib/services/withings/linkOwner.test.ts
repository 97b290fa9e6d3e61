import { createFakeAuthBrowser, createFakeWithingsApi } from '@/dev/standIns/withingsApi';
import { createMemoryAccount } from '@/tests/support/backup/memoryAccount';
import { createCredentials } from '@/tests/support/backup/phone';
import { TEST_NOW } from '@/tests/support/dependencies';

import { connectWithings } from './connectWithings';
import { updateWithingsOwner } from './linkOwner';
import { getWithingsStatus } from './withingsStatus';
import { signOut, signUp } from '../account/authentication';
import { grantUploadConsent } from '../backup/syncBackup';
import { importRecordings } from '../import/importRecordings';

describe("an account with a Withings link, on a phone that holds another account's data", () => {
  async function switchAccount() {
    const { phone } = await createMemoryAccount();
    await signOut(phone);
    await signUp(phone, createCredentials());
    phone.authBrowser = createFakeAuthBrowser();
    phone.cloud.withings = createFakeWithingsApi(1, TEST_NOW);
    await phone.cloud.withings.finishAuthorization('ticket', null);
    return phone;
  }

  test('imports nothing without consent', async () => {
    const phone = await switchAccount();

    expect((await importRecordings(phone)).importedIds).toEqual([]);
  });

  test.each([
    ['grantUploadConsent', grantUploadConsent],
    ['connectWithings', connectWithings],
  ])('imports after %s', async (_name, allowImport) => {
    const phone = await switchAccount();
    await updateWithingsOwner(phone);

    await allowImport(phone);

    expect((await importRecordings(phone)).importedIds).toHaveLength(1);
  });

  test('is disconnected by a sign-out that follows connectWithings', async () => {
    const phone = await switchAccount();
    await connectWithings(phone);

    await signOut(phone);
    await updateWithingsOwner(phone);

    expect(await getWithingsStatus(phone)).toMatchObject({ state: 'disconnected' });
  });
});
