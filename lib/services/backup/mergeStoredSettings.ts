import type { z } from 'zod';

import { type FetchedDocument, openPayload } from '@/lib/backup/envelope';
import type { SettingsId } from '@/lib/backup/format';
import { type Edit, isLaterEdit } from '@/lib/backup/merge';
import { profilePayloadSchema, thresholdsPayloadSchema } from '@/lib/backup/payloadSchemas';
import { type ProfileEntry, selectProfileEntries, upsertProfileEntry } from '@/lib/db/profile';
import {
  selectThresholdEntries,
  type ThresholdEntry,
  upsertThresholdEntry,
} from '@/lib/db/thresholds';
import type { SqlExecutor } from '@/types/storage';

import { evaluateRecordings } from '../evaluation';
import type { MergeResult, SyncDependencies } from './mergeStoredRecording';

/** A default has no entry, so it can never replace a value that the user has set. */
interface SettingsTable<Entry> {
  schema: z.ZodType<Entry[]>;
  selectEntries(sql: SqlExecutor): Promise<Entry[]>;
  upsertEntry(sql: SqlExecutor, entry: Entry): Promise<void>;
  getName(entry: Entry): string;
  getEdit(entry: Entry): Edit;
}

const PROFILE_TABLE: SettingsTable<ProfileEntry> = {
  schema: profilePayloadSchema,
  selectEntries: selectProfileEntries,
  upsertEntry: upsertProfileEntry,
  getName: ({ field }) => field,
  getEdit: ({ updatedAt, value }) => ({ updatedAt, value: value ?? '' }),
};

const THRESHOLDS_TABLE: SettingsTable<ThresholdEntry> = {
  schema: thresholdsPayloadSchema,
  selectEntries: selectThresholdEntries,
  upsertEntry: upsertThresholdEntry,
  getName: ({ measure }) => measure,
  getEdit: ({ updatedAt, minMs, maxMs, enabled }) => ({
    updatedAt,
    value: [minMs, maxMs, enabled].join(),
  }),
};

/** Returns the `entries` that `others` lacks or has an earlier edit of. */
function findLaterEntries<Entry>(
  { getName, getEdit }: SettingsTable<Entry>,
  entries: Entry[],
  others: Entry[],
): Entry[] {
  return entries.filter((entry) => {
    const other = others.find((candidate) => getName(candidate) === getName(entry));
    return !other || isLaterEdit(getEdit(entry), getEdit(other));
  });
}

async function mergeTable<Entry>(
  dependencies: SyncDependencies,
  table: SettingsTable<Entry>,
  document: FetchedDocument,
): Promise<MergeResult<Entry[]>> {
  const payload = await openPayload(dependencies, document, table.schema);
  const stored = payload ?? [];
  return dependencies.database.runTransaction(async (sql) => {
    const incoming = findLaterEntries(table, stored, await table.selectEntries(sql));
    for (const entry of incoming) await table.upsertEntry(sql, entry);
    if (incoming.length > 0) {
      await evaluateRecordings(sql, { now: dependencies.getNow(), isSilent: true });
    }
    const merged = await table.selectEntries(sql);
    const isCurrent = findLaterEntries(table, merged, stored).length === 0;
    return { isIntact: payload !== null, payloadToUpload: isCurrent ? null : merged };
  });
}

/** Merges the profile or the thresholds into the database, entry by entry. */
export function mergeStoredSettings(
  dependencies: SyncDependencies,
  settingsId: SettingsId,
  document: FetchedDocument,
): Promise<MergeResult<object>> {
  return settingsId === 'profile'
    ? mergeTable(dependencies, PROFILE_TABLE, document)
    : mergeTable(dependencies, THRESHOLDS_TABLE, document);
}
