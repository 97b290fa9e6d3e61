import { NO_FILTERS } from '@/lib/trends/periods';
import { createFreshInstall, createImportedHistory } from '@/tests/support/dependencies';

import { countRecordings } from './recordingQueries';
import { archiveStorage, openStorage } from './storage';

test('creates two different 256-bit keys on a fresh install', async () => {
  const dependencies = createFreshInstall();

  await openStorage(dependencies);

  const keyPattern = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect([...new Set(dependencies.keyStore.items.values())]).toEqual([keyPattern, keyPattern]);
});

test.each([
  ['throws', () => Promise.reject(new Error('locked')), 'keyStoreUnavailable'],
  ['returns null', () => Promise.resolve(null), 'keyMissing'],
])(
  'never replaces the key of a populated database when the key store %s',
  async (_case, getItem, reason) => {
    const { dependencies } = await createImportedHistory();
    const expectedKeys = new Map(dependencies.keyStore.items);
    dependencies.keyStore.getItem = getItem;

    await expect(openStorage(dependencies)).rejects.toMatchObject({ reason });

    expect(dependencies.keyStore.items).toEqual(expectedKeys);
  },
);

test('treats a key that does not open the file as missing', async () => {
  const { dependencies } = await createImportedHistory();
  const connection = await dependencies.databaseFile.open('');
  jest
    .spyOn(connection, 'executeScript')
    .mockRejectedValue(new Error('Error code 26: file is not a database'));

  await expect(openStorage(dependencies)).rejects.toMatchObject({ reason: 'keyMissing' });
});

test('starts an empty database after the locked one is archived', async () => {
  const { dependencies } = await createImportedHistory();
  dependencies.keyStore.items.clear();

  await archiveStorage(dependencies);

  const storage = await openStorage(dependencies);
  expect(await countRecordings({ ...dependencies, ...storage }, NO_FILTERS)).toBe(0);
});

test('refuses a database that a later version of the app wrote', async () => {
  const { dependencies } = await createImportedHistory();
  await dependencies.database.runTransaction((sql) =>
    sql.executeScript('PRAGMA user_version = 99'),
  );

  await expect(openStorage(dependencies)).rejects.toThrow('got 99');
});
