import type { Profile } from '@/types/profile';
import type { SqlExecutor } from '@/types/storage';

import { upsertRow } from './rows';

/** A field that the user has set. Each has its own time, so two phones merge field by field. */
export interface ProfileEntry {
  field: keyof Profile;
  value: string | null;
  updatedAt: number;
}

export const DEFAULT_PROFILE: Profile = {
  name: null,
  dateOfBirth: null,
  sex: null,
  qtcFormula: 'fridericia',
};

export function selectProfileEntries(sql: SqlExecutor): Promise<ProfileEntry[]> {
  return sql.selectRows<ProfileEntry>('SELECT * FROM profile');
}

export async function selectProfile(sql: SqlExecutor): Promise<Profile> {
  const entries = await selectProfileEntries(sql);
  const storedFields = Object.fromEntries(entries.map(({ field, value }) => [field, value]));
  return { ...DEFAULT_PROFILE, ...storedFields };
}

export function upsertProfileEntry(sql: SqlExecutor, entry: ProfileEntry): Promise<void> {
  return upsertRow(sql, 'profile', entry);
}
