import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPreferences } from '@/lib/services/preferences';
import { getProfile } from '@/lib/services/profile';
import { getThresholds } from '@/lib/services/thresholds';
import type { NotificationPermission } from '@/types/device';
import type { Thresholds } from '@/types/measures';
import type { Preferences, Profile } from '@/types/profile';

import { queryKeys } from './queryKeys';
import { useDependencies } from './useDependencies';
import { useServiceQuery } from './useService';

/** Also works while the storage is locked. */
export function usePreferences(): UseQueryResult<Preferences> {
  const dependencies = useDependencies();
  return useQuery({ queryKey: queryKeys.preferences, queryFn: () => getPreferences(dependencies) });
}

export function useProfile(): UseQueryResult<Profile> {
  return useServiceQuery(queryKeys.profile, getProfile);
}

export function useThresholds(): UseQueryResult<Thresholds> {
  return useServiceQuery(queryKeys.thresholds, getThresholds);
}

export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  return useServiceQuery(queryKeys.notificationPermission, ({ notifier }) =>
    notifier.getPermission(),
  );
}
