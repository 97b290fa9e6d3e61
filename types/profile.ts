import type { QtcFormula } from './analysis';

export type Sex = 'female' | 'male' | 'other';

export interface PersonalDetails {
  name: string | null;
  /** Calendar date as `yyyy-MM-dd`. */
  dateOfBirth: string | null;
  sex: Sex | null;
}

/** Stored in the encrypted database. */
export interface Profile extends PersonalDetails {
  qtcFormula: QtcFormula;
}

/** Settings that are not health data. Stored in the key-value store. */
export interface Preferences {
  /** `null` follows the phone's language. */
  language: string | null;
  disclaimerAcceptedAt: number | null;
  firstRunCompletedAt: number | null;
}
