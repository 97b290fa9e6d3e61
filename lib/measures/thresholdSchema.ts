import { z } from 'zod';

import { normalizeDigits } from '@/lib/i18n/normalizeDigits';
import type { Threshold } from '@/types/measures';

import { THRESHOLD_MEASURES } from './thresholds';

export const MIN_LIMIT_MS = 20;
export const MAX_LIMIT_MS = 800;

/** The `message` of each issue. The form translates it. */
export type LimitErrorCode =
  'empty' | 'notNumeric' | 'notInteger' | 'outOfBounds' | 'minNotBelowMax';

/** A point, a comma, the Arabic decimal separator or a full-width point. */
const DECIMAL_SEPARATOR = /[.,\u066b\uff0e]/;

const limitSchema = z
  .number('outOfBounds')
  .refine(Number.isInteger, { error: 'notInteger', abort: true })
  .min(MIN_LIMIT_MS, { error: 'outOfBounds', abort: true })
  .max(MAX_LIMIT_MS, { error: 'outOfBounds', abort: true });

const limitTextSchema = z
  .string()
  .overwrite((text) => normalizeDigits(text).replace(DECIMAL_SEPARATOR, '.'))
  .min(1, { error: 'empty', abort: true })
  .regex(/^-?\d+(\.\d+)?$/, { error: 'notNumeric', abort: true })
  .transform(Number)
  .pipe(limitSchema);

type ThresholdInput<Limit> = Omit<Threshold, 'minMs' | 'maxMs'> & { minMs: Limit; maxMs: Limit };

function createThresholdSchema<Limit>(
  limit: z.ZodType<number, Limit>,
): z.ZodType<Threshold, ThresholdInput<Limit>> {
  return z
    .object({
      measure: z.enum(THRESHOLD_MEASURES),
      minMs: limit,
      maxMs: limit,
      enabled: z.boolean(),
    })
    .refine(({ minMs, maxMs }) => minMs < maxMs, { error: 'minNotBelowMax', path: ['maxMs'] });
}

export const thresholdSchema = createThresholdSchema(limitSchema);

/** Applies the rules of `thresholdSchema` to limits that are typed text. */
export const thresholdsFormSchema = z.record(
  z.enum(THRESHOLD_MEASURES),
  createThresholdSchema(limitTextSchema),
);

export type ThresholdsFormValues = z.input<typeof thresholdsFormSchema>;
