import { subDays } from 'date-fns/subDays';

import { DEFAULT_THRESHOLDS } from '@/lib/measures/thresholds';
import { markAlertsRead } from '@/lib/services/alerts';
import { deleteRecording } from '@/lib/services/deletion';
import { saveThresholds } from '@/lib/services/thresholds';

import type { DevDependencies, Scenario } from './scenario';
import { completeFirstRun, seedHistory } from './seed';

const RECORDING_COUNT = 12;

/** Indices count from the newest recording. */
const DAYS_SINCE_DELETION_BY_INDEX = new Map([
  [1, 0],
  [5, 12],
  [8, 29],
]);

/** Seeds a short history with unread alerts, read alerts and deleted recordings. */
async function seedSettings(dependencies: DevDependencies): Promise<void> {
  dependencies.healthStore.recordings.splice(RECORDING_COUNT);
  const { services, recordingIds } = await seedHistory(dependencies);
  await saveThresholds(services, {
    ...DEFAULT_THRESHOLDS,
    QT: { ...DEFAULT_THRESHOLDS.QT, minMs: 400, maxMs: 440 },
  });
  for (const [index, recordingId] of recordingIds.entries()) {
    if (index > 0) await markAlertsRead(services, recordingId);
    const dayCount = DAYS_SINCE_DELETION_BY_INDEX.get(index);
    if (dayCount === undefined) continue;
    const deletedAt = subDays(services.getNow(), dayCount).getTime();
    await deleteRecording({ ...services, getNow: () => deletedAt }, recordingId);
  }
  await dependencies.notifier.requestPermission();
}

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  settings: seedSettings,
  'settings-empty': completeFirstRun,

  async 'settings-notifications-denied'(dependencies) {
    await seedSettings(dependencies);
    dependencies.notifier.getPermission = async () => 'denied';
  },
};
