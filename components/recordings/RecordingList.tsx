import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { isSameMonth } from 'date-fns/isSameMonth';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useStartImport } from '@/lib/hooks/useImport';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useImportStatus } from '@/lib/stores/importStatus';
import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { RecordingListItem } from '@/types/recording';

import { RecordingRow } from './RecordingRow';

/** In screen heights: how much of the list stays mounted, and how early the next page loads. */
const WINDOW_SIZE = 9;
const NEXT_PAGE_THRESHOLD = 2;

interface RecordingListProps {
  pagesQuery: UseInfiniteQueryResult<RecordingListItem[]>;
  header: ReactElement;
  emptyState: ReactElement | null;
}

function isMonthBoundary(
  recording: RecordingListItem,
  adjacentRecording?: RecordingListItem,
): boolean {
  return !adjacentRecording || !isSameMonth(recording.startedAt, adjacentRecording.startedAt);
}

/** The virtualized list. Pulling it imports new recordings, also while it is empty. */
export function RecordingList({
  pagesQuery,
  header,
  emptyState,
}: RecordingListProps): ReactElement {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  const startImport = useStartImport();
  const hasProgress = useImportStatus((status) => status.progress !== null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList<RecordingListItem>>(null);
  useScrollToTop(listRef);
  const { data: recordings = [], hasNextPage, isFetchingNextPage, fetchNextPage } = pagesQuery;

  function refreshRecordings(): void {
    setIsRefreshing(true);
    startImport('refresh', { onSettled: () => setIsRefreshing(false) });
  }

  function loadNextPage(): void {
    // Cancelling a running reload would leave outdated rows in the earlier pages.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      ref={listRef}
      testID="recording-list"
      contentContainerClassName="grow p-4"
      data={recordings}
      renderItem={({ item, index }) => (
        <RecordingRow
          recording={item}
          isFirstOfMonth={isMonthBoundary(item, recordings[index - 1])}
          isLastOfMonth={isMonthBoundary(item, recordings[index + 1])}
        />
      )}
      windowSize={WINDOW_SIZE}
      onEndReached={loadNextPage}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        hasNextPage ? (
          <Button
            label={t('recordings.showOlder')}
            variant="link"
            className="mt-2"
            isBusy={isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !hasProgress}
          onRefresh={refreshRecordings}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}
