import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { listDeletedRecordings } from '@/lib/services/deletion';
import {
  countRecordings,
  getRecordingDetail,
  listRecordingPage,
  listRecordingSummaries,
  type PageCursor,
} from '@/lib/services/recordingQueries';
import { NO_FILTERS } from '@/lib/trends/periods';
import type {
  DeletedRecordingSummary,
  RecordingDetail,
  RecordingFilters,
  RecordingListItem,
  RecordingSummary,
} from '@/types/recording';

import { queryKeys } from './queryKeys';
import { useServiceDependencies } from './useDependencies';
import { useServiceQuery } from './useService';

const PAGE_SIZE = 40;

function getNextCursor(page: RecordingListItem[]): PageCursor {
  const lastItem = page.at(PAGE_SIZE - 1);
  return lastItem && { startedAt: lastItem.startedAt, id: lastItem.id };
}

function flattenPages({ pages }: InfiniteData<RecordingListItem[]>): RecordingListItem[] {
  return pages.flat();
}

/**
 * Returns the loaded pages as one list, newest first. A screen in the background reads them again
 * only on focus, so a save on another screen does not wait for every loaded page.
 */
export function useRecordingPages(
  filters: RecordingFilters,
): UseInfiniteQueryResult<RecordingListItem[]> {
  const dependencies = useServiceDependencies();
  return useInfiniteQuery({
    queryKey: queryKeys.recordingPages(filters),
    queryFn: ({ pageParam }) =>
      listRecordingPage(dependencies, filters, { limit: PAGE_SIZE, after: pageParam }),
    initialPageParam: undefined as PageCursor,
    getNextPageParam: getNextCursor,
    select: flattenPages,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** Returns every match, oldest first. A screen in the background reads it again only on focus. */
export function useRecordingSummaries(
  filters: RecordingFilters & { recordingId?: string },
): UseQueryResult<RecordingSummary[]> {
  return useServiceQuery(
    queryKeys.recordingSummaries(filters),
    (dependencies) => listRecordingSummaries(dependencies, filters),
    { subscribed: useIsFocused() },
  );
}

export function useRecordingCount(filters: RecordingFilters): UseQueryResult<number> {
  return useServiceQuery(
    queryKeys.recordingCount(filters),
    (dependencies) => countRecordings(dependencies, filters),
    { placeholderData: keepPreviousData },
  );
}

export function useLatestRecording(): UseQueryResult<RecordingListItem | null> {
  return useServiceQuery(queryKeys.latestRecording, async (dependencies) => {
    const page = await listRecordingPage(dependencies, NO_FILTERS, { limit: 1 });
    return page.at(0) ?? null;
  });
}

export function useRecordingDetail(recordingId: string): UseQueryResult<RecordingDetail | null> {
  return useServiceQuery(queryKeys.recordingDetail(recordingId), (dependencies) =>
    getRecordingDetail(dependencies, recordingId),
  );
}

export function useDeletedRecordings(): UseQueryResult<DeletedRecordingSummary[]> {
  return useServiceQuery(queryKeys.deletedRecordings, listDeletedRecordings);
}
