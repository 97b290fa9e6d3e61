import { upsertRecordingDetail } from '@/lib/db/recordingDetails';
import { upsertSealedSamples } from '@/lib/db/samples';
import { evaluateRecordings } from '@/lib/services/evaluation';
import { requireRecordingDetail } from '@/lib/services/export/reportItems';
import { createRecordingId } from '@/lib/services/import/recordingId';
import { sealSamples } from '@/lib/services/samples';
import type { PlatformDependencies, ServiceDependencies } from '@/types/dependencies';

import type { Scenario } from './scenario';
import { seedHistory } from './seed';
import { createSyntheticHistory } from '../ecg/syntheticHistory';
import { createCountingExportDirectory } from '../standIns/exportDirectory';
import type { FakeEcg, FakeHealthStore } from '../standIns/healthStore';

export const BENCHMARK_RECORDING_COUNTS = [100, 1000, 10_000];

const DISTINCT_SIGNAL_COUNT = 60;

/** Returns a history, newest first, that repeats `DISTINCT_SIGNAL_COUNT` pregenerated signals. */
export function createRepeatingHistory(now: number, count: number): FakeEcg[] {
  const originals = createSyntheticHistory({ now, count: DISTINCT_SIGNAL_COUNT });
  const signals = originals.map(({ generateSamples }) => generateSamples());
  return createSyntheticHistory({ now, count }).map(({ header }, index) => ({
    header: { ...header, sampleRateHz: originals[index % originals.length].header.sampleRateHz },
    generateSamples: () => signals[index % signals.length].slice(),
  }));
}

/** Imports each distinct signal once and stores copies, with their notes and edits, up to `count`. */
export async function seedLargeHistory(
  dependencies: PlatformDependencies & { healthStore: FakeHealthStore },
  count: number,
): Promise<ServiceDependencies> {
  const now = dependencies.getNow();
  const ecgs = createRepeatingHistory(now, count);
  dependencies.healthStore.recordings = ecgs.slice(0, DISTINCT_SIGNAL_COUNT);
  const { services, recordingIds } = await seedHistory(dependencies);
  const details = await Promise.all(recordingIds.map((id) => requireRecordingDetail(services, id)));

  await services.database.runTransaction(async (sql) => {
    for (let index = details.length; index < count; index++) {
      const { externalId, startedAt } = ecgs[index].header;
      const { recording, analysis, hrv } = details[index % details.length];
      const id = createRecordingId(recording.source, externalId);
      await upsertRecordingDetail(sql, {
        recording: { ...recording, id, externalId, startedAt },
        analysis: { ...analysis, recordingId: id },
        hrv,
      });
      const sealedSamples = await sealSamples(services, id, ecgs[index].generateSamples());
      await upsertSealedSamples(sql, id, sealedSamples);
    }
    await evaluateRecordings(sql, { now });
  });
  dependencies.healthStore.recordings = ecgs;
  return services;
}

/** Discards exports, and sets the performance marks that `npm run bench:screens` reads. */
function createBenchmarkScenario(count: number): Scenario {
  return async (dependencies) => {
    await seedLargeHistory(dependencies, count);
    dependencies.exportDirectory = createCountingExportDirectory();
    dependencies.shareSheet = { shareFile: async () => void performance.mark('shared') };
    performance.mark('seeded');
  };
}

export const BENCHMARK_SCENARIOS: Record<string, Scenario> = Object.fromEntries(
  BENCHMARK_RECORDING_COUNTS.map((count) => [`benchmark-${count}`, createBenchmarkScenario(count)]),
);
