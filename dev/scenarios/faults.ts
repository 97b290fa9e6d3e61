import { upsertSealedSamples } from '@/lib/db/samples';
import type { ServiceDependencies } from '@/types/dependencies';

const DAMAGED_BLOB = new Uint8Array(64);

/** Returns a promise that never settles. */
export function stallRequest(): Promise<never> {
  return new Promise(() => undefined);
}

/** Returns a function that calls `sendRequest` `successCount` times, and then `runFault` instead. */
export function injectFault<Parameters extends unknown[], Result>(
  sendRequest: (...parameters: Parameters) => Promise<Result>,
  successCount: number,
  runFault: () => Promise<never>,
): typeof sendRequest {
  let callCount = 0;
  return (...parameters) => (callCount++ < successCount ? sendRequest(...parameters) : runFault());
}

/** Replaces the stored samples with a blob that fails authentication. */
export function damageSamples(
  { database }: ServiceDependencies,
  recordingId: string,
): Promise<void> {
  return database.runTransaction((sql) => upsertSealedSamples(sql, recordingId, DAMAGED_BLOB));
}
