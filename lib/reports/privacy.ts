import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';

import type { PersonalDetails } from '@/types/profile';
import type { Recording } from '@/types/recording';

export interface PrivacyOptions {
  /** The PHI switch: name, date of birth and the source's own recording id. */
  includePersonalDetails: boolean;
  /** Notes have their own switch, because they can hold names. */
  includeNotes: boolean;
}

export const DEFAULT_PRIVACY_OPTIONS: PrivacyOptions = {
  includePersonalDetails: false,
  includeNotes: false,
};

/** Both ends are inclusive. `toYears` is `null` in the top band. */
export interface AgeBand {
  fromYears: number;
  toYears: number | null;
}

/** What an export may say about the person. */
export interface ReportPerson extends PersonalDetails {
  ageBand: AgeBand | null;
}

export type ReportRecording = Omit<Recording, 'externalId'> & { externalId?: string };

const AGE_BAND_YEARS = 10;
const TOP_AGE_BAND_FROM_YEARS = 90;

function getAgeBand(dateOfBirth: string, now: number): AgeBand {
  const ageYears = Math.max(0, differenceInYears(now, parseISO(dateOfBirth)));
  if (ageYears >= TOP_AGE_BAND_FROM_YEARS) {
    return { fromYears: TOP_AGE_BAND_FROM_YEARS, toYears: null };
  }
  const fromYears = ageYears - (ageYears % AGE_BAND_YEARS);
  return { fromYears, toYears: fromYears + AGE_BAND_YEARS - 1 };
}

export function redactPerson(
  { name, dateOfBirth, sex }: PersonalDetails,
  { includePersonalDetails }: PrivacyOptions,
  now: number,
): ReportPerson {
  return {
    name: includePersonalDetails ? name?.trim() || null : null,
    dateOfBirth: includePersonalDetails ? dateOfBirth : null,
    ageBand: dateOfBirth === null ? null : getAgeBand(dateOfBirth, now),
    sex,
  };
}

export function redactNotes<Item extends { notes: string }>(
  item: Item,
  { includeNotes }: PrivacyOptions,
): Item {
  return includeNotes || item.notes === '' ? item : { ...item, notes: '' };
}

/** Without personal details it omits `externalId`, which links to the health store's record. */
export function redactRecording(recording: Recording, privacy: PrivacyOptions): ReportRecording {
  const { externalId, notesUpdatedAt, ...rest } = redactNotes(recording, privacy);
  return {
    ...rest,
    ...(privacy.includePersonalDetails && { externalId }),
    notesUpdatedAt: privacy.includeNotes ? notesUpdatedAt : null,
  };
}
