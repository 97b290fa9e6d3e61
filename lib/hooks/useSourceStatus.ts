import type { UseQueryResult } from '@tanstack/react-query';

import type { HealthStatus } from '@/lib/services/healthAccess';

import { useHealthStatus } from './useSettings';
import { useWithingsStatus } from './useWithings';

export interface SourceStatus {
  health: HealthStatus;
  canConnectWithings: boolean;
  /** An expired Withings link counts, because it has a prompt of its own. */
  hasLinkedSource: boolean;
}

/** Combines the states of both sources. `status` is `null` until `queries` have data. */
export function useSourceStatus(): { status: SourceStatus | null; queries: UseQueryResult[] } {
  const healthQuery = useHealthStatus();
  const withingsQuery = useWithingsStatus();
  const queries = [healthQuery, withingsQuery];
  if (!healthQuery.data || !withingsQuery.data) return { status: null, queries };

  const health = healthQuery.data;
  const withingsState = withingsQuery.data.state;
  const isHealthLinked = health.access === 'granted' || health.access === 'unknown';
  const isWithingsLinked = withingsState === 'connected' || withingsState === 'expired';
  return {
    status: {
      health,
      canConnectWithings: withingsState === 'disconnected',
      hasLinkedSource: isHealthLinked || isWithingsLinked,
    },
    queries,
  };
}
