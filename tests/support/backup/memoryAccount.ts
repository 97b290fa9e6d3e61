import { createMemoryBackend, createMemoryCloud } from '@/dev/standIns/cloud';
import type { FakeEcg } from '@/dev/standIns/healthStore';

import { createBackedUpAccount } from './phone';

/** Returns a backed-up account on the in-memory stand-in, for tests that run without emulators. */
export async function createMemoryAccount(healthRecordings?: FakeEcg[]) {
  const backend = createMemoryBackend();
  const account = await createBackedUpAccount(() => createMemoryCloud(backend), healthRecordings);
  return { ...account, backend };
}
