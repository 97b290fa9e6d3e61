import { subMonths } from 'date-fns/subMonths';

import type { Scenario } from './scenario';
import { seedHistory } from './seed';
import { generateEcg } from '../ecg/generateEcg';
import { createSyntheticHistory } from '../ecg/syntheticHistory';
import type { FakeEcg } from '../standIns/healthStore';

function createHistoryScenario(listRecordings: (now: number) => FakeEcg[]): Scenario {
  return (dependencies) => {
    dependencies.healthStore.recordings = listRecordings(dependencies.getNow());
    return seedHistory(dependencies);
  };
}

export const TRENDS_SCENARIOS: Record<string, Scenario> = {
  'history-empty': createHistoryScenario(() => []),
  'history-one': createHistoryScenario((now) => createSyntheticHistory({ now, count: 1 })),
  'history-1063': createHistoryScenario((now) => createSyntheticHistory({ now, count: 1063 })),
  'history-old': createHistoryScenario((now) =>
    createSyntheticHistory({ now: subMonths(now, 3).getTime(), count: 8 }),
  ),
  'history-flat-t': createHistoryScenario((now) =>
    createSyntheticHistory({ now, count: 4 }).map(({ header }, seed) => ({
      header,
      generateSamples: () => generateEcg({ seed, tAmplitudeUv: 0 }).samplesUv,
    })),
  ),
};
