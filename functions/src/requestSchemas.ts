import { z } from 'zod';

import type { WithingsConnectRequest, WithingsSyncRequest } from '@/types/withings';

const MAX_DOWNLOAD_COUNT = 10;

const transferKeySchema = z.hex().length(64).nullable();

const headerSchema = z.object({
  externalId: z.string().regex(/^\d{1,20}$/),
  startedAt: z.int(),
  deviceClassification: z.enum(['afibNegative', 'afibPositive', 'afibInconclusive']).nullable(),
});

export const connectSchema: z.ZodType<WithingsConnectRequest> = z.discriminatedUnion('step', [
  z.object({ step: z.literal('start'), returnUrl: z.url().max(255) }),
  z.object({ step: z.literal('finish'), ticket: z.uuid(), transferKey: transferKeySchema }),
  z.object({ step: z.literal('claim'), transferKey: transferKeySchema }),
]);

export const syncSchema: z.ZodType<WithingsSyncRequest> = z.discriminatedUnion('step', [
  z.object({ step: z.literal('list'), offset: z.int().nonnegative().nullable() }),
  z.object({ step: z.literal('download'), headers: z.array(headerSchema).max(MAX_DOWNLOAD_COUNT) }),
]);

export const disconnectSchema = z.object({}).nullable();

export const callbackQuerySchema = z.object({
  state: z.uuid(),
  code: z.string().max(1_000).optional(),
});
