import { z } from 'zod';

export const MIN_LIMIT_MS = 20;
export const MAX_LIMIT_MS = 800;

const limitSchema = z.int().min(MIN_LIMIT_MS).max(MAX_LIMIT_MS);

export const thresholdSchema = z
  .object({ minMs: limitSchema, maxMs: limitSchema, enabled: z.boolean() })
  .refine(({ minMs, maxMs }) => minMs < maxMs, 'minMs must be less than maxMs');
