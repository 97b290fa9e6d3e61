import type { UseQueryResult } from '@tanstack/react-query';

import { listDeletedRecordings } from '@/lib/services/deletion';
import type { DeletedRecordingSummary } from '@/types/recording';

import { queryKeys } from './queryKeys';
import { useServiceQuery } from './useService';

export function useDeletedRecordings(): UseQueryResult<DeletedRecordingSummary[]> {
  return useServiceQuery(queryKeys.deletedRecordings, listDeletedRecordings);
}
