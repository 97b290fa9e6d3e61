import { getLocale } from '@/lib/i18n/localizer';
import type { Paper } from '@/lib/reports/paper';
import { connectHealthStore } from '@/lib/services/healthAccess';
import { importRecordings } from '@/lib/services/import/importRecordings';
import type { ServiceDependencies } from '@/types/dependencies';
import type { DeviceLocale } from '@/types/device';

import type { ReportInput, ReportOptions } from './options';
import { createFakeEcg } from '../appleHealth/csvEcg';
import { readEcgDirectory } from '../appleHealth/readEcgDirectory';
import { createSyntheticHistory } from '../ecg/syntheticHistory';
import { createNodeDependencies } from '../node/nodeDependencies';
import { completeFirstRun } from '../scenarios/seed';
import { createFakeHealthStore, type FakeEcg } from '../standIns/healthStore';

/** The app takes its paper size from the phone's region. */
const PAPER_REGIONS: Record<Paper, string> = { a4: 'GB', letter: 'US' };

/** A language without a variant for the region, such as `de-US`, keeps its own formats. */
function getRegionSettings({ language, paper }: ReportOptions): Partial<DeviceLocale> {
  const regionCode = PAPER_REGIONS[paper];
  const timeFormat = new Intl.DateTimeFormat(getLocale(language, regionCode), { hour: 'numeric' });
  return { regionCode, uses24HourClock: !timeFormat.resolvedOptions().hour12 };
}

function readInput(input: ReportInput, now: number): FakeEcg[] {
  return 'directory' in input
    ? readEcgDirectory(input.directory).map(createFakeEcg)
    : createSyntheticHistory({ now, count: input.syntheticCount });
}

/** Returns an in-memory install that has imported every input recording. */
export async function importInput(options: ReportOptions): Promise<ServiceDependencies> {
  const platform = createNodeDependencies();
  const dependencies = await completeFirstRun({
    ...platform,
    healthStore: createFakeHealthStore(readInput(options.input, platform.getNow())),
    getDeviceLocale: () => ({ ...platform.getDeviceLocale(), ...getRegionSettings(options) }),
  });
  await connectHealthStore(dependencies);
  const { failedCount } = await importRecordings(dependencies);
  if (failedCount > 0) throw new Error(`the import failed: failedCount=${failedCount}`);
  return dependencies;
}
