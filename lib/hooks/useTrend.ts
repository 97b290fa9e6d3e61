import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getTrend, type Trend } from '@/lib/services/trends';
import type { Period } from '@/types/recording';

import { queryKeys } from './queryKeys';
import { useServiceQuery } from './useService';

/** A screen in the background reads the trend again only on focus. */
export function useTrend(period: Period): UseQueryResult<Trend> {
  return useServiceQuery(
    queryKeys.trend(period),
    (dependencies) => getTrend(dependencies, period),
    {
      placeholderData: keepPreviousData,
      subscribed: useIsFocused(),
    },
  );
}
