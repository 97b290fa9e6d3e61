import { z } from 'zod';

import type {
  WithingsClassification,
  WithingsHeader,
  WithingsHeaderPage,
  WithingsRecording,
} from '@/types/withings';

import { sendRequest } from './request';

const SECONDS_PER_DAY = 86_400;

const CLASSIFICATIONS_BY_AFIB_CODE = new Map<unknown, WithingsClassification>([
  [0, 'afibNegative'],
  [1, 'afibPositive'],
  [2, 'afibInconclusive'],
]);

const listBodySchema = z.object({
  series: z.array(z.unknown()),
  more: z.coerce.boolean().default(false),
  offset: z.number().nullable().default(null),
});

const ecgItemSchema = z.object({
  timestamp: z.int(),
  ecg: z.object({ signalid: z.int().positive(), afib: z.unknown().optional() }),
});

const signalBodySchema = z.object({
  // Withings can list a recording before its signal is ready, and then returns an empty one.
  signal: z.array(z.number()).nonempty(),
  sampling_frequency: z.number().nullable().default(null),
});

export async function fetchHeaderPage(
  accessToken: string,
  offset: number | null,
): Promise<WithingsHeaderPage> {
  const body = await sendRequest({
    path: '/v2/heart',
    action: 'list',
    accessToken,
    getParameters: () => ({
      // Withings rejects an identical request within 10 s. An `enddate` of this time tomorrow
      // excludes no recording and lets a second refresh succeed.
      enddate: String(Math.floor(Date.now() / 1000) + SECONDS_PER_DAY),
      ...(offset !== null && { offset: String(offset) }),
    }),
    bodySchema: listBodySchema,
  });
  return { headers: body.series.flatMap(parseHeader), nextOffset: body.more ? body.offset : null };
}

export async function fetchRecording(
  accessToken: string,
  header: WithingsHeader,
): Promise<WithingsRecording> {
  const body = await sendRequest({
    path: '/v2/heart',
    action: 'get',
    accessToken,
    getParameters: () => ({ signalid: header.externalId }),
    bodySchema: signalBodySchema,
  });
  return { ...header, sampleRateHz: body.sampling_frequency, samplesUv: body.signal };
}

/** Returns no header for an item without an ECG, such as a failed recording. */
function parseHeader(item: unknown): WithingsHeader[] {
  const { data } = ecgItemSchema.safeParse(item);
  if (!data) return [];
  return [
    {
      externalId: String(data.ecg.signalid),
      startedAt: data.timestamp * 1000,
      deviceClassification: CLASSIFICATIONS_BY_AFIB_CODE.get(data.ecg.afib) ?? null,
    },
  ];
}
