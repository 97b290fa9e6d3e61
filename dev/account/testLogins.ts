import { deleteApp } from 'firebase/app';
import { createUserWithEmailAndPassword, inMemoryPersistence } from 'firebase/auth';

import type { Credentials } from '@/types/account';

import { createEmulatorClients } from './emulatorClients';
import type { BackendAddress } from '../backend/address';

export const TEST_LOGINS: Credentials[] = [
  { email: 'maria@example.com', password: 'beatspan-test-1' },
  { email: 'jonas@example.com', password: 'beatspan-test-2' },
];

/** Creates the users in the Auth emulator. The first sign-in of each starts its backup. */
export async function createTestLogins(address: BackendAddress): Promise<void> {
  const { auth } = createEmulatorClients('test-logins', address, inMemoryPersistence);
  for (const { email, password } of TEST_LOGINS) {
    await createUserWithEmailAndPassword(auth, email, password);
    console.log(`Test login: ${email} / ${password}`);
  }
  await deleteApp(auth.app);
}
