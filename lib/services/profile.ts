import { getEditTime } from '@/lib/backup/merge';
import { enqueueChange } from '@/lib/backup/queue';
import { selectProfile, selectProfileEntries, upsertProfileEntry } from '@/lib/db/profile';
import type { ServiceDependencies } from '@/types/dependencies';
import type { Profile } from '@/types/profile';

import { evaluateRecordings } from './evaluation';
import { notifyFlaggedRecordings } from './notifications';
import { personalDetailsSchema } from './personalDetailsSchema';

const PROFILE_FIELDS: (keyof Profile)[] = ['name', 'dateOfBirth', 'sex', 'qtcFormula'];

export function getProfile({ database }: ServiceDependencies): Promise<Profile> {
  return database.runQuery(selectProfile);
}

/** Stores the fields that differ. A `qtcFormula` recomputes every QTc in the same transaction. */
export async function updateProfile(
  dependencies: ServiceDependencies,
  changes: Partial<Profile>,
): Promise<void> {
  const now = dependencies.getNow();
  const validChanges = { ...changes, ...personalDetailsSchema.partial().parse(changes) };
  await dependencies.database.runTransaction(async (sql) => {
    const stored = await selectProfile(sql);
    const entries = await selectProfileEntries(sql);
    for (const field of PROFILE_FIELDS) {
      const value = validChanges[field];
      if (value === undefined || value === stored[field]) continue;
      const previousTime = entries.find((entry) => entry.field === field)?.updatedAt;
      await upsertProfileEntry(sql, { field, value, updatedAt: getEditTime(now, previousTime) });
    }
    if (changes.qtcFormula) await evaluateRecordings(sql, { now });
    await enqueueChange(dependencies.keyValueStore, 'profile');
  });
  if (changes.qtcFormula) await notifyFlaggedRecordings(dependencies);
}
