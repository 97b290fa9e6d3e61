import { subDays } from 'date-fns/subDays';

import { type EcgOptions, DEFAULT_ECG_OPTIONS, generateEcg } from '@/dev/ecg/generateEcg';
import { createNodeDependencies } from '@/dev/node/nodeDependencies';
import { completeFirstRun } from '@/dev/scenarios/seed';
import type { FakeEcg } from '@/dev/standIns/healthStore';
import { connectHealthStore } from '@/lib/services/healthAccess';
import { importRecordings } from '@/lib/services/import/importRecordings';
import { saveMarkers } from '@/lib/services/markers';
import { getRecordingDetail } from '@/lib/services/recordingQueries';
import type { ServiceDependencies } from '@/types/dependencies';
import type { EcgHeader } from '@/types/healthStore';

export const TEST_NOW = new Date('2027-01-08T10:00:00+01:00').getTime();

/** Returns a synthetic recording made at 08:12 on the day of `TEST_NOW`. */
export function createEcgFixture(
  options: Partial<EcgOptions> & { header?: Partial<EcgHeader> } = {},
): FakeEcg {
  const { header, ...ecgOptions } = options;
  return {
    header: {
      externalId: `ecg-${ecgOptions.seed ?? DEFAULT_ECG_OPTIONS.seed}`,
      startedAt: new Date('2027-01-08T08:12:00+01:00').getTime(),
      sampleRateHz: ecgOptions.sampleRateHz ?? DEFAULT_ECG_OPTIONS.sampleRateHz,
      leadLabel: 'I',
      deviceClassification: 'sinusRhythm',
      ...header,
    },
    generateSamples: () => generateEcg(ecgOptions).samplesUv,
  };
}

/** Returns a synthetic recording made at 10:00, `daysAgo` days before `TEST_NOW`. */
export function createDatedEcg(daysAgo: number, options: Partial<EcgOptions> = {}) {
  const startedAt = subDays(TEST_NOW, daysAgo).getTime();
  return createEcgFixture({ seed: daysAgo + 1, ...options, header: { startedAt } });
}

/** Returns a synthetic recording made at `localTime`, such as `2027-01-02T08:00`. */
export function createEcgAt(localTime: string, options: Partial<EcgOptions> = {}) {
  const header = { externalId: localTime, startedAt: new Date(localTime).getTime() };
  return createEcgFixture({ ...options, header });
}

/** Returns a fresh install. Set `clock.now` to move the time. */
export function createFreshInstall({ healthRecordings = [] as FakeEcg[] } = {}) {
  const clock = { now: TEST_NOW };
  const dependencies = { ...createNodeDependencies(), clock, getNow: () => clock.now };
  dependencies.healthStore.recordings = healthRecordings;
  return dependencies;
}

/** Returns an install after its first run, with every permission and nothing imported yet. */
export async function createTestDependencies(options?: { healthRecordings?: FakeEcg[] }) {
  const install = createFreshInstall(options);
  const { database, deviceKey } = await completeFirstRun(install);
  const dependencies = { ...install, database, deviceKey };
  await connectHealthStore(dependencies);
  await dependencies.notifier.requestPermission();
  return dependencies;
}

export type TestDependencies = Awaited<ReturnType<typeof createTestDependencies>>;

/** Returns an install that has imported `healthRecordings`. The ids are newest first. */
export async function createImportedHistory(healthRecordings = [createEcgFixture()]) {
  const dependencies = await createTestDependencies({ healthRecordings });
  const { importedIds } = await importRecordings(dependencies);
  return { dependencies, recordingIds: importedIds, recordingId: importedIds[0] };
}

export async function getAnalysis(dependencies: ServiceDependencies, recordingId: string) {
  return (await getRecordingDetail(dependencies, recordingId))!.analysis;
}

/** Moves the T end marker so that QT is exactly `qtMs`. */
export async function setQtMs(
  dependencies: ServiceDependencies,
  recordingId: string,
  qtMs: number,
) {
  const { markers } = await getAnalysis(dependencies, recordingId);
  await saveMarkers(dependencies, {
    recordingId,
    markers: { ...markers, tEnd: markers.qrsOn! + qtMs },
  });
}
