import type { UseQueryResult } from '@tanstack/react-query';

import { countUnreadAlerts, listAlerts } from '@/lib/services/alerts';
import type { AlertListItem } from '@/types/measures';

import { queryKeys } from './queryKeys';
import { useServiceQuery } from './useService';

export function useAlerts(): UseQueryResult<AlertListItem[]> {
  return useServiceQuery(queryKeys.alerts, listAlerts);
}

export function useUnreadAlertCount(): UseQueryResult<number> {
  return useServiceQuery(queryKeys.unreadAlertCount, countUnreadAlerts);
}
