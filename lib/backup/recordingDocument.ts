import { concatBytes } from '@noble/hashes/utils.js';
import { range } from 'd3-array';
import { z } from 'zod';

import type { DocumentWrite, RecordingPayload } from '@/types/backup';

import {
  type BackupSession,
  type FetchedDocument,
  openBytes,
  sealBytes,
  sealPayload,
} from './envelope';
import { getChunksPath } from './format';
import type { recordingPayloadSchema } from './payloadSchemas';

/** As base64, one part and the payload fit Firestore's 1 MiB document. */
const PART_BYTE_COUNT = 500_000;

/** Holds 10 minutes at 2,000 Hz, the longest readable recording, within one 10 MiB request. */
const MAX_CHUNK_COUNT = 9;

const chunkCountSchema = z.int().min(0).max(MAX_CHUNK_COUNT).catch(MAX_CHUNK_COUNT);

/** Part 0 of the samples is in the recording document, and chunk `i` holds part `i`. */
function getChunkPath(recordingPath: string, partIndex: number): string {
  return `${getChunksPath(recordingPath)}/${partIndex}`;
}

function getPartLabel(recordingPath: string, partIndex: number, partCount: number): string {
  return `${recordingPath}#samples:${partIndex}/${partCount}`;
}

/** Returns every possible path when `chunkCount` is damaged. */
export function listChunkPaths({ path, fields }: FetchedDocument): string[] {
  const chunkCount = fields ? chunkCountSchema.parse(fields.chunkCount) : 0;
  return range(1, chunkCount + 1).map((partIndex) => getChunkPath(path, partIndex));
}

/** Returns no parts for samples that exceed `MAX_CHUNK_COUNT`, which would block the queue. */
async function sealParts(
  session: BackupSession,
  path: string,
  samplesUv: Float32Array,
): Promise<string[]> {
  const bytes = new Uint8Array(samplesUv.buffer, samplesUv.byteOffset, samplesUv.byteLength);
  const partCount = Math.max(1, Math.ceil(bytes.length / PART_BYTE_COUNT));
  if (partCount > MAX_CHUNK_COUNT + 1) return [];
  return Promise.all(
    range(partCount).map((partIndex) => {
      const part = bytes.slice(partIndex * PART_BYTE_COUNT, (partIndex + 1) * PART_BYTE_COUNT);
      return sealBytes(session, part, getPartLabel(path, partIndex, partCount));
    }),
  );
}

/** Returns the writes that replace `previous` and its chunks. Commit them in one batch. */
export async function createRecordingWrites(
  session: BackupSession,
  previous: FetchedDocument,
  payload: RecordingPayload,
  samplesUv: Float32Array | null,
): Promise<DocumentWrite[]> {
  const { path } = previous;
  const [samples = null, ...chunks] = samplesUv ? await sealParts(session, path, samplesUv) : [];
  const { deletedAt } = 'tombstone' in payload ? payload.tombstone : payload.recording;
  // The type check fails when the data model gains a value that a restore would reject.
  const checkedPayload: z.input<typeof recordingPayloadSchema> = payload;
  const envelope = await sealPayload(session, previous, checkedPayload);
  const obsoleteChunkPaths = listChunkPaths(previous).slice(chunks.length);
  return [
    { path, fields: { ...envelope, deletedAt, samples, chunkCount: chunks.length } },
    ...chunks.map((chunk, index) => ({
      path: getChunkPath(path, index + 1),
      fields: { samples: chunk },
    })),
    ...obsoleteChunkPaths.map((chunkPath) => ({ path: chunkPath, fields: null })),
  ];
}

/** Returns `null` when a part is missing or damaged. */
export async function downloadSamples(
  session: BackupSession,
  document: FetchedDocument,
): Promise<Float32Array | null> {
  const sealedParts = [document.fields?.samples];
  for (const chunkPath of listChunkPaths(document)) {
    sealedParts.push((await session.documents.getDocument(chunkPath))?.samples);
  }
  const parts: Uint8Array[] = [];
  for (const [partIndex, sealedPart] of sealedParts.entries()) {
    const label = getPartLabel(document.path, partIndex, sealedParts.length);
    const part = await openBytes(session, sealedPart, label);
    if (!part) return null;
    parts.push(part);
  }
  return new Float32Array(concatBytes(...parts).buffer);
}
