import { z } from 'zod';

const timestamp = z.number();
const optionalNumber = z.number().nullable();
const qtcFormula = z.enum(['bazett', 'fridericia']);
const measure = z.enum(['P', 'QRS', 'QT', 'QTc']);

const identitySchema = z.object({
  id: z.string(),
  source: z.enum(['healthstore', 'withings']),
  externalId: z.string(),
});

const recordingSchema = identitySchema.extend({
  startedAt: timestamp,
  sampleRateHz: optionalNumber,
  durationS: z.number(),
  leadLabel: z.string(),
  deviceClassification: z.string().nullable(),
  importedAt: timestamp,
  notes: z.string(),
  notesUpdatedAt: timestamp.nullable(),
  deletedAt: timestamp.nullable(),
  undeletedAt: timestamp.nullable(),
});

const markersSchema = z.object({
  pOn: optionalNumber,
  pOff: optionalNumber,
  qrsOn: optionalNumber,
  qrsOff: optionalNumber,
  tEnd: optionalNumber,
});

const missingWaveReasonsSchema = z.object({
  p: z.enum(['notFound', 'notRepeatable', 'noQrs', 'removed']).nullable(),
  qrs: z.enum(['notFound']).nullable(),
  t: z.enum(['flat', 'notRepeatable', 'overlapsNextBeat', 'noQrs']).nullable(),
});

const analysisSchema = z.object({
  recordingId: z.string(),
  version: z.int(),
  quality: z.enum(['good', 'noisy', 'unreadable']),
  unreadableReason: z
    .enum(['missingSampleRate', 'sampleRateOutOfRange', 'tooLong', 'tooFewBeats'])
    .nullable(),
  hrBpm: optionalNumber,
  medianRrMs: optionalNumber,
  pMs: optionalNumber,
  prMs: optionalNumber,
  qrsMs: optionalNumber,
  tMs: optionalNumber,
  qtMs: optionalNumber,
  qtcMs: optionalNumber,
  qtcFormula,
  markers: markersSchema,
  automaticMarkers: markersSchema,
  missingWaveReasons: missingWaveReasonsSchema,
  automaticMissingWaveReasons: missingWaveReasonsSchema,
  edited: z.boolean(),
  markersUpdatedAt: timestamp.nullable(),
  outOfRange: z.array(z.templateLiteral([measure, ':', z.enum(['above', 'below'])])),
  templateStartMs: z.number(),
  templateSampleRateHz: z.number(),
  templateUv: z.array(z.number()),
  rPeaksIdx: z.array(z.number()),
  beatIncluded: z.array(z.boolean()),
  rrMs: z.array(optionalNumber),
});

const hrvSchema = z.object({
  meanNnMs: z.number(),
  sdnnMs: z.number(),
  rmssdMs: z.number(),
  pnn50Pct: z.number(),
  lfMs2: optionalNumber,
  hfMs2: optionalNumber,
  lfHf: optionalNumber,
  sd1Ms: z.number(),
  sd2Ms: z.number(),
  histogramBins: z.array(z.object({ fromMs: z.number(), count: z.number() })),
});

export const recordingPayloadSchema = z.union([
  z.object({ recording: recordingSchema, analysis: analysisSchema, hrv: hrvSchema.nullable() }),
  z.object({ tombstone: identitySchema.extend({ deletedAt: timestamp }) }),
]);

const entrySchema = z.object({ updatedAt: timestamp });

export const profilePayloadSchema = z.array(
  z.discriminatedUnion('field', [
    entrySchema.extend({ field: z.enum(['name', 'dateOfBirth']), value: z.string().nullable() }),
    entrySchema.extend({
      field: z.literal('sex'),
      value: z.enum(['female', 'male', 'other']).nullable(),
    }),
    entrySchema.extend({ field: z.literal('qtcFormula'), value: qtcFormula }),
  ]),
);

export const thresholdsPayloadSchema = z.array(
  entrySchema.extend({ measure, minMs: z.number(), maxMs: z.number(), enabled: z.boolean() }),
);
