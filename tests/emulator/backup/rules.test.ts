import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const USER = 'users/owner';
const KEY_PATH = `${USER}/settings/backupKey`;
const PROFILE_PATH = `${USER}/settings/profile`;
const RECORDING_PATH = `${USER}/recordings/3b241101-e2bb-5255-8caf-4136c566a962`;
const CHUNK_PATH = `${RECORDING_PATH}/chunks/1`;

const COMMON_FIELDS = { formatVersion: 1, keyId: 'current', revision: 1, updatedAt: 1 };
const PASSWORD_WRAP = { N: 16384, r: 8, p: 1, salt: 'c2FsdA==', wrappedKey: 'a2V5' };
const KEY_FIELDS = { ...COMMON_FIELDS, passwordWrap: PASSWORD_WRAP, recoveryWrap: null };
const SETTINGS_FIELDS = { ...COMMON_FIELDS, payload: 'AAAA' };
const RECORDING_FIELDS = { ...SETTINGS_FIELDS, deletedAt: null, samples: 'AAAA', chunkCount: 1 };

const STORED_FIELDS: Record<string, object> = {
  [KEY_PATH]: KEY_FIELDS,
  [PROFILE_PATH]: SETTINGS_FIELDS,
  [`${USER}/settings/thresholds`]: SETTINGS_FIELDS,
  [RECORDING_PATH]: RECORDING_FIELDS,
  [CHUNK_PATH]: { samples: 'AAAA' },
};
const PATHS = Object.keys(STORED_FIELDS);
const ENCRYPTED_PATHS = [PROFILE_PATH, RECORDING_PATH];

let environment: RulesTestEnvironment;
let owner: ReturnType<typeof connectAs>;

function connectAs(uid: string, provider: 'password' | 'anonymous' = 'password') {
  return environment
    .authenticatedContext(uid, { firebase: { sign_in_provider: provider } })
    .firestore();
}

/** Returns a valid next revision of the document at `path`, with `changes`. */
function createUpdate(path: string, changes = {}) {
  return { ...STORED_FIELDS[path], ...(path !== CHUNK_PATH && { revision: 2 }), ...changes };
}

function updateAsOwner(path: string, changes = {}) {
  return owner.doc(path).set(createUpdate(path, changes));
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-backup-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  owner = connectAs('owner');
});

beforeEach(async () => {
  await environment.clearFirestore();
  for (const path of PATHS) await owner.doc(path).set(STORED_FIELDS[path]);
});

afterAll(() => environment.cleanup());

describe('the owner', () => {
  test.each(PATHS)('reads %s', (path) => assertSucceeds(owner.doc(path).get()));

  test.each(PATHS)('updates %s', (path) => assertSucceeds(updateAsOwner(path)));

  test('lists the recordings', () => assertSucceeds(owner.collection(`${USER}/recordings`).get()));

  test.each(PATHS)('deletes %s after the key', async (path) => {
    await owner.doc(KEY_PATH).delete();

    await assertSucceeds(owner.doc(path).delete());
  });

  test.each(ENCRYPTED_PATHS)('cannot delete %s while its key is current', (path) =>
    assertFails(owner.doc(path).delete()),
  );

  test.each(ENCRYPTED_PATHS)('cannot write %s with another key', (path) =>
    assertFails(updateAsOwner(path, { keyId: 'replaced' })),
  );

  test.each(ENCRYPTED_PATHS)('cannot write %s once the key is deleted', async (path) => {
    await owner.doc(KEY_PATH).delete();

    await assertFails(updateAsOwner(path));
  });

  test.each([KEY_PATH, ...ENCRYPTED_PATHS])(
    'cannot repeat or skip a revision of %s',
    async (path) => {
      await assertFails(updateAsOwner(path, { revision: 1 }));
      await assertFails(updateAsOwner(path, { revision: 3 }));
    },
  );

  test('cannot create a recording at revision 2', () =>
    assertFails(owner.doc(`${USER}/recordings/${randomUUID()}`).set(createUpdate(RECORDING_PATH))));

  test.each(PATHS)('cannot add a role or a plan to %s', async (path) => {
    await assertFails(updateAsOwner(path, { role: 'admin' }));
    await assertFails(updateAsOwner(path, { plan: 'premium' }));
  });

  test('cannot omit a field', () =>
    assertFails(owner.doc(RECORDING_PATH).set(createUpdate(PROFILE_PATH))));

  test.each([
    ['an unknown formatVersion', RECORDING_PATH, { formatVersion: 2 }],
    ['text as updatedAt', RECORDING_PATH, { updatedAt: 'today' }],
    ['text as deletedAt', RECORDING_PATH, { deletedAt: 'today' }],
    ['numbers as samples', RECORDING_PATH, { samples: [1, 2] }],
    ['oversized samples', RECORDING_PATH, { samples: 'A'.repeat(700_001) }],
    ['too many chunks', RECORDING_PATH, { chunkCount: 10 }],
    ['an oversized chunk', CHUNK_PATH, { samples: 'A'.repeat(700_001) }],
    ['a map as payload', PROFILE_PATH, { payload: { name: 'Maria' } }],
    ['an oversized payload', PROFILE_PATH, { payload: 'A'.repeat(300_001) }],
    ['an oversized keyId', KEY_PATH, { keyId: 'a'.repeat(33) }],
    ['a map as recoveryWrap', KEY_PATH, { recoveryWrap: {} }],
    ['a low scrypt cost', KEY_PATH, { passwordWrap: { ...PASSWORD_WRAP, N: 1024 } }],
    ['a role in passwordWrap', KEY_PATH, { passwordWrap: { ...PASSWORD_WRAP, role: 'admin' } }],
  ])('cannot write %s', (_, path, changes) => assertFails(updateAsOwner(path, changes)));

  test('cannot write a chunk that its recording does not count', () =>
    assertFails(owner.doc(`${RECORDING_PATH}/chunks/2`).set(STORED_FIELDS[CHUNK_PATH])));

  test('cannot write a recording whose id is not a UUID', () =>
    assertFails(owner.doc(`${USER}/recordings/latest`).set(RECORDING_FIELDS)));

  test.each([
    USER,
    `${USER}/settings/plan`,
    `${USER}/roles/admin`,
    `${RECORDING_PATH}/notes/1`,
    'withingsLinks/owner',
    'withingsAuthorizations/owner',
    'unknown/owner',
  ])('cannot read or write %s', async (path) => {
    await assertFails(owner.doc(path).get());
    await assertFails(owner.doc(path).set(SETTINGS_FIELDS));
    await assertFails(owner.doc(path).delete());
  });

  test('cannot list the recordings of all users', () =>
    assertFails(owner.collectionGroup('recordings').get()));
});

describe.each([
  ['another user', () => connectAs('other')],
  ['an anonymous user with the same uid', () => connectAs('owner', 'anonymous')],
  ['a signed-out client', () => environment.unauthenticatedContext().firestore()],
])('%s', (_, connectClient) => {
  test.each(PATHS)('cannot read %s', (path) => assertFails(connectClient().doc(path).get()));

  test.each(PATHS)('cannot write %s', (path) =>
    assertFails(connectClient().doc(path).set(createUpdate(path))),
  );

  test.each(PATHS)('cannot delete %s, even after the key', async (path) => {
    await owner.doc(KEY_PATH).delete();

    await assertFails(connectClient().doc(path).delete());
  });

  test('cannot list the recordings', () =>
    assertFails(connectClient().collection(`${USER}/recordings`).get()));
});
