import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';

import { createEmulatorClients } from '@/dev/account/emulatorClients';
import { type BackendPorts, LOOPBACK_HOST } from '@/dev/backend/address';
import { createCloudServices } from '@/lib/firebase';

// Firestore logs each failed request with its whole body, and many tests cause such failures.
setLogLevel('silent');

afterAll(() => Promise.all(getApps().map(deleteApp)));

function readPort(address: string | undefined) {
  if (!address) throw new Error('An emulator address is not set. Run the tests with npm test.');
  return Number(address.split(':')[1]);
}

export function getEmulatorPorts(): BackendPorts {
  return {
    auth: readPort(process.env.FIREBASE_AUTH_EMULATOR_HOST),
    firestore: readPort(process.env.FIRESTORE_EMULATOR_HOST),
    functions: readPort(process.env.FUNCTIONS_EMULATOR_HOST),
    withingsMock: readPort(process.env.WITHINGS_MOCK_HOST),
  };
}

export function createTestClients(ports = getEmulatorPorts()) {
  return createEmulatorClients(randomUUID(), { host: LOOPBACK_HOST, ports }, inMemoryPersistence);
}

/** Returns the app's own Firebase adapters for one more phone, signed out. */
export function createEmulatorCloud() {
  return createCloudServices(createTestClients());
}
