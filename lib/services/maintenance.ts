import type { ServiceDependencies } from '@/types/dependencies';

import { reanalyzeOutdatedRecordings } from './reanalysis';

/** Runs at each launch. The tasks are independent, so one failure does not stop the other. */
export async function runLaunchMaintenance(dependencies: ServiceDependencies): Promise<void> {
  await Promise.all([
    dependencies.exportDirectory.removeAllFiles(),
    reanalyzeOutdatedRecordings(dependencies),
  ]);
}
