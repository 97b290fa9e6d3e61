import { v5 as createUuidV5 } from 'uuid';

import type { Source } from '@/types/recording';

/** Part of the stored format: another namespace would give every recording another id. */
const RECORDING_NAMESPACE = '5b0c7f0e-3d58-4c0b-9a57-6f1d2be4a8c3';

/** Returns the same id on every phone. */
export function createRecordingId(source: Source, externalId: string): string {
  return createUuidV5(`${source}:${externalId}`, RECORDING_NAMESPACE);
}
