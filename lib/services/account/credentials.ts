import { z } from 'zod';

import { parseRecoveryCode } from '@/lib/backup/recoveryCode';

export const MIN_PASSWORD_LENGTH = 12;

/** Each message is a key of `account.fieldErrors`. */
export type FieldErrorKey = 'email' | 'passwordMissing' | 'passwordShort' | 'recoveryCode';

function createErrorOption(error: FieldErrorKey): { error: FieldErrorKey } {
  return { error };
}

export const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .pipe(z.email({ pattern: z.regexes.rfc5322Email, ...createErrorOption('email') })),
});

export const passwordSchema = z.object({
  password: z.string().min(1, createErrorOption('passwordMissing')),
});

export const signInSchema = emailSchema.extend(passwordSchema.shape);

export const signUpSchema = emailSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, createErrorOption('passwordShort')),
});

export const recoveryCodeSchema = z.object({
  recoveryCode: z
    .string()
    .refine((text) => parseRecoveryCode(text) !== null, createErrorOption('recoveryCode')),
});
