import type { UseQueryResult } from '@tanstack/react-query';

import { getSourceStatus, type SourceStatus } from '@/lib/services/sourceStatus';

import { queryKeys } from './queryKeys';
import { useServiceQuery } from './useService';

export function useSourceStatus(): UseQueryResult<SourceStatus> {
  return useServiceQuery(queryKeys.sourceStatus, getSourceStatus);
}
