import { readFile } from 'node:fs/promises';

import { EmailAuthProvider, linkWithCredential, signOut } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import {
  createConnectedClient,
  createFunctionsClient,
} from '@/tests/support/withings/functionsClient';

const HEADER = { externalId: '1', startedAt: 0, deviceClassification: null };

// Firestore logs every denied request.
setLogLevel('silent');

test.each(['withingsConnect', 'withingsSync', 'withingsDisconnect'])(
  '%s requires a uid',
  async (functionName) => {
    const { auth, functions } = await createFunctionsClient();
    await signOut(auth);

    await expect(httpsCallable(functions, functionName)(null)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  },
);

test.each([
  ['withingsConnect', 'no step', {}],
  ['withingsConnect', 'a short transfer key', { step: 'claim', transferKey: 'ab' }],
  ['withingsSync', 'a negative offset', { step: 'list', offset: -1 }],
  ['withingsSync', '11 headers', { step: 'download', headers: Array(11).fill(HEADER) }],
  [
    'withingsSync',
    'a non-numeric id',
    { step: 'download', headers: [{ ...HEADER, externalId: 'x' }] },
  ],
  ['withingsDisconnect', 'a string', 'uid'],
])('%s rejects %s', async (functionName, _description, request) => {
  const { functions } = await createFunctionsClient();

  await expect(httpsCallable(functions, functionName)(request)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

describe.each(['an anonymous owner', 'a registered owner'])('the rules for %s', (ownerKind) => {
  let client;

  beforeAll(async () => {
    client = await createConnectedClient();
    await client.requestTicket(client.account);
    if (ownerKind === 'a registered owner') {
      const credential = EmailAuthProvider.credential(`${client.uid}@example.com`, client.uid);
      await linkWithCredential(client.auth.currentUser, credential);
    }
  });

  describe.each(['withingsLinks', 'withingsAuthorizations'])('in %s', (collectionName) => {
    test.each([
      ['get', (reference) => getDoc(reference)],
      ['list', (reference) => getDocs(collection(reference.firestore, collectionName))],
      ['write', (reference) => setDoc(reference, { tokens: null })],
      ['delete', (reference) => deleteDoc(reference)],
    ])('deny %s', async (_operationName, runOperation) => {
      const reference = doc(client.firestore, collectionName, client.uid);

      await expect(runOperation(reference)).rejects.toMatchObject({ code: 'permission-denied' });
    });
  });
});

test('logs a failure without any token, code, secret or signal', async () => {
  const { api, account } = await createConnectedClient();
  const { headers } = await api.listHeaders(null);
  await account.queueStatuses('get', [401, 2554]);

  await api.downloadRecordings(headers);

  const log = await readFile(process.env.EMULATOR_LOG_FILE, 'utf8');
  expect(log).toContain('Withings action get returned status 2554');
  expect(log).not.toMatch(/mock-(access|refresh|code|client-secret)|(-?\d+,\s*){10}/);
});
