import { selectSealedSamples } from '@/lib/db/samples';
import type { ServiceDependencies } from '@/types/dependencies';

/** Encrypts little-endian Float32 samples with the device key and binds them to `recordingId`. */
export function sealSamples(
  { cipher, deviceKey }: ServiceDependencies,
  recordingId: string,
  samplesUv: Float32Array,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(samplesUv.buffer, samplesUv.byteOffset, samplesUv.byteLength);
  return cipher.encrypt(bytes, deviceKey, recordingId);
}

/** Returns the unfiltered samples, or `null` when the blob is missing or fails authentication. */
export async function loadSamples(
  { database, cipher, deviceKey }: ServiceDependencies,
  recordingId: string,
): Promise<Float32Array | null> {
  const sealedSamples = await database.runQuery((sql) => selectSealedSamples(sql, recordingId));
  if (!sealedSamples) return null;
  const bytes = await cipher.decrypt(sealedSamples, deviceKey, recordingId).catch(() => null);
  // The copy starts at byte offset 0, which gives Float32Array the alignment that it requires.
  return bytes && new Float32Array(new Uint8Array(bytes).buffer);
}
