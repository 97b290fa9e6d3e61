import { ACCOUNT_SCENARIOS } from './account';
import { APP_SCENARIOS } from './app';
import { DETAIL_SCENARIOS } from './detail';
import { EXPORT_SCENARIOS } from './export';
import { BENCHMARK_SCENARIOS } from './largeHistory';
import { RECORDINGS_SCENARIOS } from './recordings';
import type { Scenario } from './scenario';
import { SETTINGS_SCENARIOS } from './settings';
import { TRENDS_SCENARIOS } from './trends';
import { WITHINGS_SCENARIOS } from './withings';

const SCENARIOS: Record<string, Scenario | undefined> = {
  ...ACCOUNT_SCENARIOS,
  ...APP_SCENARIOS,
  ...BENCHMARK_SCENARIOS,
  ...RECORDINGS_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...EXPORT_SCENARIOS,
  ...TRENDS_SCENARIOS,
  ...DETAIL_SCENARIOS,
  ...WITHINGS_SCENARIOS,
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, got ${name}`,
    );
  }
  return scenario;
}
