import { range } from 'd3-array';
import fc from 'fast-check';

import { createMemoryKeyValueStore } from '@/dev/standIns/keyValueStore';

import { confirmEntries, enqueueChange, peekQueue, removeQueue, replaceQueue } from './queue';

const OWNER = { uid: 'user', keyId: 'key' };

async function createQueue(ids: string[] = []) {
  const store = createMemoryKeyValueStore();
  await replaceQueue(store, OWNER, ids);
  return store;
}

test('stores nothing on a phone that has never backed up', async () => {
  const store = createMemoryKeyValueStore();

  await enqueueChange(store, 'a');

  expect(store.items.size).toBe(0);
});

test('returns every id in order, however appends and confirmations interleave', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(250), fc.array(fc.nat(60)), async (initialCount, appendCounts) => {
      const expected = range(initialCount).map(String);
      const store = await createQueue(expected);
      const confirmed: string[] = [];
      async function confirmBatch() {
        const ids = await peekQueue(store, 10);
        await confirmEntries(store, ids.length);
        confirmed.push(...ids);
        return ids.length;
      }

      for (const appendCount of appendCounts) {
        for (const id of range(expected.length, expected.length + appendCount).map(String)) {
          await enqueueChange(store, id);
          expected.push(id);
        }
        await confirmBatch();
      }
      while ((await confirmBatch()) > 0);

      expect(confirmed).toEqual(expected);
    }),
    { seed: 1 },
  ));

test('ignores an append that stopped before its header was written', async () => {
  const store = await createQueue(['a']);
  const { setItem } = store;
  jest
    .spyOn(store, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(enqueueChange(store, 'b')).rejects.toThrow('ENOSPC');

  await enqueueChange(store, 'c');

  expect(await peekQueue(store, 10)).toEqual(['a', 'c']);
});

test('writes one page for an append to 10,000 entries', async () => {
  const store = await createQueue(range(10_050).map(() => 'x'.repeat(36)));
  const setItem = jest.spyOn(store, 'setItem');

  await enqueueChange(store, 'a');

  expect(setItem.mock.calls.join().length).toBeLessThan(4000);
});

test('removes the pages whose entries are all confirmed', async () => {
  const store = await createQueue(range(250).map(String));

  await confirmEntries(store, 200);

  expect([...store.items.keys()].sort()).toEqual(['backupQueue', 'backupQueue.3']);
});

test('removeQueue leaves no item', async () => {
  const store = await createQueue(range(250).map(String));

  await removeQueue(store, OWNER.uid);

  expect(store.items.size).toBe(0);
});

test('removeQueue keeps the queue of another user', async () => {
  const store = await createQueue(['a']);

  await removeQueue(store, 'other');

  expect(await peekQueue(store, 10)).toEqual(['a']);
});
