import { generateEcg } from '@/dev/ecg/generateEcg';
import { createRandom } from '@/dev/ecg/random';

export const MOCK_SAMPLE_RATE_HZ = 300;

const SCANWATCH_MODEL = 93;
const FIRST_SIGNAL_ID = 48_000_001;
const RECORDING_INTERVAL_S = 71 * 3600;
const NEWEST_RECORDING_AGE_S = 26 * 3600;
const QTC_MS = 432;

/** One item of a Heart list reply. A failed recording has no `ecg`. */
export interface HeartItem {
  deviceid: string | null;
  model: number;
  ecg?: { signalid: number; afib: number };
  timestamp: number;
}

/** Returns ScanWatch recordings about three days apart, newest first. `now` is epoch ms. */
export function createHeartItems(count: number, now: number): HeartItem[] {
  return Array.from({ length: count }, (_, index) => ({
    deviceid: 'mock-scanwatch',
    model: SCANWATCH_MODEL,
    ecg: { signalid: FIRST_SIGNAL_ID + index, afib: 0 },
    timestamp: Math.floor(now / 1000) - NEWEST_RECORDING_AGE_S - index * RECORDING_INTERVAL_S,
  }));
}

/** Returns 30 s of integer µV. Equal ids give equal signals. */
export function generateSignalUv(signalId: number): number[] {
  const random = createRandom(signalId);
  const hrBpm = random.drawUniform(58, 74);
  const { samplesUv } = generateEcg({
    seed: signalId,
    sampleRateHz: MOCK_SAMPLE_RATE_HZ,
    hrBpm,
    qtMs: (QTC_MS + 4 * random.drawNormal()) * Math.cbrt(60 / hrBpm),
  });
  return Array.from(samplesUv, Math.round);
}
