import { randomBytes, randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { signInAnonymously } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDoc, getFirestore } from 'firebase/firestore/lite';

import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@/dev/backend/address';
import { RETURN_URL } from '@/dev/standIns/withingsApi';
import { createWithingsApi } from '@/lib/firebase/withingsApi';

import { createTestClients, getEmulatorPorts } from '../emulatorCloud';
import { createMockAccount, type MockAccount } from './mockAccount';

/** Returns the Firebase SDK clients of a new anonymous user. */
export async function createFunctionsClient() {
  const { auth, functions, firestore } = createTestClients();
  const { user } = await signInAnonymously(auth);
  const api = createWithingsApi(functions);
  const transferKey = randomBytes(32).toString('hex');

  async function requestTicket(account: MockAccount) {
    const endUrl = await account.completeConsent(await api.startAuthorization(RETURN_URL));
    return new URL(endUrl).searchParams.get('ticket')!;
  }

  async function connectAccount(account: MockAccount) {
    await api.finishAuthorization(await requestTicket(account), transferKey);
  }

  return {
    uid: user.uid,
    auth,
    functions,
    firestore,
    api,
    transferKey,
    requestTicket,
    connectAccount,
  };
}

export async function createConnectedClient(items?: MockAccount['items']) {
  const account = await createMockAccount(items);
  const client = await createFunctionsClient();
  await client.connectAccount(account);
  return { ...client, account };
}

/** Returns a reference that bypasses the rules, as the server's do. */
export function getServerDocument(collectionName: string, uid: string) {
  const firestore = getFirestore(initializeApp({ projectId: EMULATOR_PROJECT_ID }, randomUUID()));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, getEmulatorPorts().firestore, {
    mockUserToken: 'owner',
  });
  return doc(firestore, collectionName, uid);
}

export async function readServerLink(uid: string) {
  return (await getDoc(getServerDocument('withingsLinks', uid))).data();
}
