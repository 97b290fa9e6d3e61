import { RETURN_URL } from '@/dev/standIns/withingsApi';
import { listRecordingSummaries } from '@/lib/services/recordingQueries';
import { connectWithings } from '@/lib/services/withings/connectWithings';
import { getWithingsStatus } from '@/lib/services/withings/withingsStatus';
import { NO_FILTERS } from '@/lib/trends/periods';
import type { ServiceDependencies } from '@/types/dependencies';

import { createTestDependencies } from '../dependencies';
import { createEmulatorCloud } from '../emulatorCloud';
import { createMockAccount, type MockAccount } from './mockAccount';

/** Returns a signed-out install on the emulators, whose auth browser consents as `account`. */
export async function createPhone(account: MockAccount) {
  return {
    ...(await createTestDependencies()),
    cloud: createEmulatorCloud(),
    authBrowser: { returnUrl: RETURN_URL, openAuthSession: account.completeConsent },
  };
}

export async function createConnectedPhone(items?: MockAccount['items']) {
  const account = await createMockAccount(items);
  const phone = await createPhone(account);
  await connectWithings(phone);
  const { uid } = (await phone.cloud.auth.getUser())!;
  return { phone, account, uid };
}

export async function getLinkState(phone: ServiceDependencies) {
  return (await getWithingsStatus(phone)).state;
}

export function listWithingsRecordings(phone: ServiceDependencies) {
  return listRecordingSummaries(phone, { ...NO_FILTERS, source: 'withings' });
}
