import { getEditTime } from '@/lib/backup/merge';
import { enqueueChange } from '@/lib/backup/queue';
import {
  selectThresholdEntries,
  selectThresholds,
  upsertThresholdEntry,
} from '@/lib/db/thresholds';
import { THRESHOLD_MEASURES } from '@/lib/measures/thresholds';
import { thresholdSchema } from '@/lib/measures/thresholdSchema';
import type { ServiceDependencies } from '@/types/dependencies';
import type { Thresholds } from '@/types/measures';

import { evaluateRecordings } from './evaluation';
import { notifyFlaggedRecordings } from './notifications';

export function getThresholds({ database }: ServiceDependencies): Promise<Thresholds> {
  return database.runQuery(selectThresholds);
}

/** Stores the thresholds that differ and evaluates every recording in the same transaction. */
export async function saveThresholds(
  dependencies: ServiceDependencies,
  thresholds: Thresholds,
): Promise<void> {
  const now = dependencies.getNow();
  await dependencies.database.runTransaction(async (sql) => {
    const storedThresholds = await selectThresholds(sql);
    const entries = await selectThresholdEntries(sql);
    for (const measure of THRESHOLD_MEASURES) {
      const { minMs, maxMs, enabled } = thresholdSchema.parse(thresholds[measure]);
      const stored = storedThresholds[measure];
      if (minMs === stored.minMs && maxMs === stored.maxMs && enabled === stored.enabled) continue;
      const previousTime = entries.find((entry) => entry.measure === measure)?.updatedAt;
      const updatedAt = getEditTime(now, previousTime);
      await upsertThresholdEntry(sql, { measure, minMs, maxMs, enabled, updatedAt });
    }
    await evaluateRecordings(sql, { now });
    await enqueueChange(dependencies.keyValueStore, 'thresholds');
  });
  await notifyFlaggedRecordings(dependencies);
}
