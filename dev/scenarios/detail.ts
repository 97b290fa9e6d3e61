import { connectHealthStore } from '@/lib/services/healthAccess';
import { importRecordings } from '@/lib/services/import/importRecordings';
import { createRecordingId } from '@/lib/services/import/recordingId';
import type { ServiceDependencies } from '@/types/dependencies';
import type { EcgHeader } from '@/types/healthStore';

import { damageSamples } from './faults';
import type { DevDependencies, Scenario } from './scenario';
import { completeFirstRun } from './seed';
import { DEFAULT_ECG_OPTIONS, type EcgOptions, generateEcg } from '../ecg/generateEcg';

interface RecordingOptions extends Partial<EcgOptions> {
  header?: Partial<EcgHeader>;
  /** Start and end index of a run of missing samples. */
  gapIndices?: [number, number];
}

const EXTERNAL_ID = 'detail';

/** The only recording of each scenario in this file. */
export const DETAIL_RECORDING_ID = createRecordingId('healthstore', EXTERNAL_ID);

async function seedRecording(
  dependencies: DevDependencies,
  { header, gapIndices = [0, 0], ...ecgOptions }: RecordingOptions = {},
): Promise<ServiceDependencies> {
  dependencies.healthStore.recordings = [
    {
      header: {
        externalId: EXTERNAL_ID,
        startedAt: dependencies.getNow(),
        sampleRateHz: DEFAULT_ECG_OPTIONS.sampleRateHz,
        leadLabel: 'I',
        deviceClassification: 'sinusRhythm',
        ...header,
      },
      generateSamples: () => generateEcg(ecgOptions).samplesUv.fill(NaN, ...gapIndices),
    },
  ];
  const services = await completeFirstRun(dependencies);
  await connectHealthStore(services);
  await importRecordings(services);
  return services;
}

function createScenario(options: RecordingOptions): Scenario {
  return (dependencies) => seedRecording(dependencies, options);
}

export const DETAIL_SCENARIOS: Record<string, Scenario> = {
  detail: createScenario({ hrBpm: 66, qtMs: 456 }),
  'detail-60s': createScenario({ durationS: 60 }),
  'detail-slow': createScenario({ hrBpm: 40, qtMs: 470 }),
  'detail-fast': createScenario({
    hrBpm: 180,
    pMs: 60,
    prMs: 90,
    qrsMs: 76,
    qtMs: 226,
    breathingVariationMs: 3,
    header: { deviceClassification: 'inconclusiveHighHeartRate' },
  }),
  'detail-cautions': createScenario({ hrBpm: 47, pMs: 136, prMs: 200, qrsMs: 140, qtMs: 570 }),
  'detail-noisy': createScenario({
    rrIrregularity: 0.45,
    muscleNoiseUv: 25,
    header: { deviceClassification: 'atrialFibrillation' },
  }),
  'detail-no-p': createScenario({ pAmplitudeUv: 0 }),
  'detail-flat-t': createScenario({ tAmplitudeUv: 0 }),
  'detail-no-hrv': createScenario({ rrSequenceMs: [900, 500, 1300] }),
  'detail-tall': createScenario({ rAmplitudeUv: 2500, sAmplitudeUv: -600, tAmplitudeUv: 500 }),
  'detail-transient': createScenario({ startupArtifactUv: 5000 }),
  'detail-gap': createScenario({ gapIndices: [520, 860] }),
  'detail-unreadable': createScenario({
    rAmplitudeUv: 0,
    sAmplitudeUv: 0,
    muscleNoiseUv: 90,
    wanderUv: 400,
    header: { deviceClassification: 'inconclusivePoorReading' },
  }),
  'detail-no-sample-rate': createScenario({ header: { sampleRateHz: null } }),

  async 'detail-damaged'(dependencies) {
    await damageSamples(await seedRecording(dependencies), DETAIL_RECORDING_ID);
  },

  async 'detail-read-only'(dependencies) {
    const { database } = await seedRecording(dependencies);
    await database.runQuery((sql) => sql.executeScript('PRAGMA query_only = ON'));
  },
};
