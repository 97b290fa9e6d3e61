import { z } from 'zod';

import type { Sex } from '@/types/profile';

export const MAX_NAME_LENGTH = 100;

export const SEXES: readonly Sex[] = ['female', 'male', 'other'];

/** A blank name becomes `null`. */
export const personalDetailsSchema = z.object({
  name: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH)
    .nullable()
    .transform((name) => name || null),
  dateOfBirth: z.iso.date().nullable(),
  sex: z.enum(SEXES).nullable(),
});
