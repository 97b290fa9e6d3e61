import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInAnonymously } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDoc, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { EMULATOR_PROJECT_ID } from '@/dev/backend/address';
import { createWithingsApi } from '@/lib/firebase/withingsApi';

import { createMockAccount, type MockAccount, RETURN_URL } from './mockAccount';

afterAll(() => Promise.all(getApps().map(deleteApp)));

function readAddress(variableName: string): [host: string, port: number] {
  const { hostname, port } = new URL(`http://${process.env[variableName]}`);
  return [hostname, Number(port)];
}

function createApp() {
  return initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, randomUUID());
}

/** Returns the Firebase SDK clients of a new anonymous user. */
export async function createFunctionsClient() {
  const app = createApp();
  const auth = getAuth(app);
  const functions = getFunctions(app);
  const firestore = getFirestore(app);
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(functions, ...readAddress('FUNCTIONS_EMULATOR_HOST'));
  connectFirestoreEmulator(firestore, ...readAddress('FIRESTORE_EMULATOR_HOST'));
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
  const firestore = getFirestore(createApp());
  connectFirestoreEmulator(firestore, ...readAddress('FIRESTORE_EMULATOR_HOST'), {
    mockUserToken: 'owner',
  });
  return doc(firestore, collectionName, uid);
}

export async function readServerLink(uid: string) {
  return (await getDoc(getServerDocument('withingsLinks', uid))).data();
}
