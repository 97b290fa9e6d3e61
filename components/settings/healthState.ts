import { isSameDay } from 'date-fns/isSameDay';

import type { Localizer } from '@/lib/i18n/localizer';
import type { HealthStatus } from '@/lib/services/healthAccess';
import type { HealthAccess } from '@/types/healthStore';

export type HealthState = HealthAccess | 'disconnected';

/** Separates a source that the user has not connected from one that the store refused. */
export function getHealthState({ access, canConnect }: HealthStatus): HealthState {
  return canConnect ? 'disconnected' : access;
}

/** Names the time of a check made today, and the date of an earlier one. */
export function describeLastCheck(
  { t, formatDate }: Localizer,
  lastSyncAt: number,
  now: number,
): string {
  const time = formatDate(lastSyncAt, isSameDay(lastSyncAt, now) ? 'time' : 'dayMonth');
  return t('settings.health.checked', { time });
}
