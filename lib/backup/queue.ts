import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '@/types/storage';

/**
 * The queue is an append-only log of document ids. A change during an upload appends its id again,
 * so confirming the uploaded entries never drops it. The log is stored in pages, which keeps the
 * cost of an append constant. The header is written last and makes an append take effect.
 */
export interface QueueHeader {
  uid: string;
  keyId: string;
  /** The index of the first entry that the server has not confirmed. */
  startIndex: number;
  endIndex: number;
  backedUpAt: number | null;
}

const HEADER_KEY = 'backupQueue';
const PAGE_SIZE = 100;

const mutex = new Mutex();

function getPageKey(entryIndex: number): string {
  return `${HEADER_KEY}.${Math.floor(entryIndex / PAGE_SIZE)}`;
}

function getPageStart(entryIndex: number): number {
  return entryIndex - (entryIndex % PAGE_SIZE);
}

/** Returns the entries from the start of the page of `entryIndex`, up to `endIndex`. */
async function readPage(
  store: KeyValueStore,
  entryIndex: number,
  endIndex: number,
): Promise<string[]> {
  const ids: string[] = JSON.parse((await store.getItem(getPageKey(entryIndex))) ?? '[]');
  return ids.slice(0, endIndex - getPageStart(entryIndex));
}

function writeHeader(store: KeyValueStore, header: QueueHeader): Promise<void> {
  return store.setItem(HEADER_KEY, JSON.stringify(header));
}

async function appendIds(store: KeyValueStore, header: QueueHeader, ids: string[]): Promise<void> {
  const { endIndex } = header;
  const entries = [...(await readPage(store, endIndex, endIndex)), ...ids];
  for (let offset = 0; offset < entries.length; offset += PAGE_SIZE) {
    const page = entries.slice(offset, offset + PAGE_SIZE);
    await store.setItem(getPageKey(endIndex + offset), JSON.stringify(page));
  }
  await writeHeader(store, { ...header, endIndex: endIndex + ids.length });
}

async function removePages(
  store: KeyValueStore,
  fromIndex: number,
  toIndex: number,
): Promise<void> {
  for (let index = getPageStart(fromIndex); index < getPageStart(toIndex); index += PAGE_SIZE) {
    await store.removeItem(getPageKey(index));
  }
}

/** Returns `null` on a phone whose data belongs to no account. */
export async function readQueueHeader(store: KeyValueStore): Promise<QueueHeader | null> {
  return JSON.parse((await store.getItem(HEADER_KEY)) ?? 'null');
}

export function countPendingEntries(header: QueueHeader | null): number {
  return header ? header.endIndex - header.startIndex : 0;
}

/** Replaces any queue with one that belongs to `owner` and holds `ids`. */
export function replaceQueue(
  store: KeyValueStore,
  { uid, keyId }: Pick<QueueHeader, 'uid' | 'keyId'>,
  ids: string[],
): Promise<void> {
  return mutex.runExclusive(async () => {
    const { startIndex = 0, endIndex = 0 } = (await readQueueHeader(store)) ?? {};
    const firstIndex = getPageStart(endIndex + PAGE_SIZE);
    const header = { uid, keyId, startIndex: firstIndex, endIndex: firstIndex, backedUpAt: null };
    await appendIds(store, header, ids);
    await removePages(store, startIndex, firstIndex);
  });
}

/** Runs `update` unless the phone has no queue. */
function updateQueue(
  store: KeyValueStore,
  update: (header: QueueHeader) => Promise<void>,
): Promise<void> {
  return mutex.runExclusive(async () => {
    const header = await readQueueHeader(store);
    if (header) await update(header);
  });
}

/**
 * Queues a recording id or a `SettingsId`. Call it inside the transaction that makes the change:
 * the entry is then stored before the commit, and an upload cannot read the row until after it.
 * Without a queue it does nothing, because the first backup queues everything.
 */
export function enqueueChange(store: KeyValueStore, id: string): Promise<void> {
  return updateQueue(store, (header) => appendIds(store, header, [id]));
}

/** Returns at most `limit` of the oldest pending ids. An id can occur more than once. */
export async function peekQueue(store: KeyValueStore, limit: number): Promise<string[]> {
  const header = await readQueueHeader(store);
  if (!header) return [];
  const page = await readPage(store, header.startIndex, header.endIndex);
  return page.slice(header.startIndex % PAGE_SIZE).slice(0, limit);
}

/** False when the queue is missing, belongs to another backup or has lost its next page. */
export async function isQueueUsable(store: KeyValueStore, keyId: string): Promise<boolean> {
  const header = await readQueueHeader(store);
  if (header?.keyId !== keyId) return false;
  return countPendingEntries(header) === 0 || (await peekQueue(store, 1)).length > 0;
}

/** Removes the oldest `entryCount` entries. */
export function confirmEntries(store: KeyValueStore, entryCount: number): Promise<void> {
  return updateQueue(store, async (header) => {
    const startIndex = header.startIndex + entryCount;
    await writeHeader(store, { ...header, startIndex });
    await removePages(store, header.startIndex, startIndex);
  });
}

export function recordBackupTime(store: KeyValueStore, backedUpAt: number): Promise<void> {
  return updateQueue(store, (header) => writeHeader(store, { ...header, backedUpAt }));
}

/** Leaves the queue of another `uid` alone. */
export function removeQueue(store: KeyValueStore, uid: string): Promise<void> {
  return updateQueue(store, async (header) => {
    if (header.uid !== uid) return;
    await store.removeItem(HEADER_KEY);
    await removePages(store, header.startIndex, header.endIndex + PAGE_SIZE);
  });
}
