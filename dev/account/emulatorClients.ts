import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { type FirebaseClients, initializeClients } from '@/lib/firebase';

import { type BackendAddress, EMULATOR_PROJECT_ID } from '../backend/address';

/** Each `appName` is a separate Firebase app with its own sign-in. */
export function createEmulatorClients(
  appName: string,
  { host, ports }: BackendAddress,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, appName);
  const clients = initializeClients(app, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
