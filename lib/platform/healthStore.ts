import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryElectrocardiogramSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';

import type { EcgHeader, EcgSamples, HealthStore } from '@/types/healthStore';

const ECG_ACCESS = { toRead: ['HKElectrocardiogramType'] } as const;
const NO_LIMIT = 0;
const MICROVOLTS_PER_VOLT = 1e6;

type HealthKitEcg = Awaited<ReturnType<typeof queryElectrocardiogramSamples>>[number];

function createHeader(sample: HealthKitEcg): EcgHeader {
  return {
    externalId: sample.uuid,
    startedAt: sample.startDate.getTime(),
    sampleRateHz: sample.samplingFrequencyHz ?? null,
    leadLabel: 'I',
    deviceClassification: sample.classification === 'notSet' ? null : sample.classification,
  };
}

async function listEcg(since: number | null): Promise<EcgHeader[]> {
  const filter = since === null ? undefined : { date: { startDate: new Date(since) } };
  const samples = await queryElectrocardiogramSamples({ limit: NO_LIMIT, filter });
  return samples.map(createHeader);
}

/** Loads one recording per query, because one voltage error rejects a whole query. */
async function loadSamples(externalId: string): Promise<EcgSamples> {
  const samples = await queryElectrocardiogramSamples({
    limit: 1,
    filter: { uuid: externalId },
    includeVoltages: true,
  });
  const voltages = samples.find(({ uuid }) => uuid === externalId)?.voltages;
  if (!voltages) throw new Error(`HealthKit returned no voltages for externalId=${externalId}`);
  const samplesUv = new Float32Array(voltages.length);
  const timesS = new Float64Array(voltages.length);
  // Without a JIT, `TypedArray.from` with a callback takes more than twice as long.
  for (let index = 0; index < voltages.length; index++) {
    samplesUv[index] = voltages[index].voltage * MICROVOLTS_PER_VOLT;
    timesS[index] = voltages[index].timeSinceSampleStart;
  }
  return { samplesUv, timesS };
}

export const healthStore: HealthStore = {
  isAvailable: () => Platform.OS === 'ios' && isHealthDataAvailable(),
  wasAuthorizationRequested: async () =>
    (await getRequestStatusForAuthorization(ECG_ACCESS)) === AuthorizationRequestStatus.unnecessary,
  requestAuthorization: () => requestAuthorization(ECG_ACCESS),
  listEcg,
  loadSamples,
};
