import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FilterBar } from '@/components/filters/FilterBar';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useLatestRecording, useRecordingPages } from '@/lib/hooks/useRecordings';
import { useImportStatus } from '@/lib/stores/importStatus';
import { setRecordingFilters, useRecordingFilters } from '@/lib/stores/recordingFilters';
import { hasActiveFilters } from '@/lib/trends/periods';

import { ImportFailureNotice } from './ImportFailureNotice';
import { LatestRecordingCard } from './LatestRecordingCard';
import { NoMatch } from './NoMatch';
import { NoRecordings } from './NoRecordings';
import { RecordingList } from './RecordingList';
import { RecordingsSkeleton } from './RecordingsSkeleton';

/** Chooses among the skeleton, the empty states and the list. */
export function RecordingsContent(): ReactElement {
  const filters = useRecordingFilters();
  const pagesQuery = useRecordingPages(filters);
  const latestQuery = useLatestRecording();
  const isImportPending = useImportStatus(
    ({ hasImportEnded, progress }) => !hasImportEnded || progress !== null,
  );
  const latest = latestQuery.data;

  if (latest === undefined || !pagesQuery.data || (latest === null && isImportPending)) {
    return <QueryFallback queries={[latestQuery, pagesQuery]} skeleton={<RecordingsSkeleton />} />;
  }
  const noMatch = hasActiveFilters(filters) ? <NoMatch /> : null;
  return (
    <RecordingList
      pagesQuery={pagesQuery}
      header={
        <View className="gap-3">
          <ImportFailureNotice />
          {latest && <LatestRecordingCard recording={latest} />}
          {latest && <FilterBar filters={filters} onChange={setRecordingFilters} />}
        </View>
      }
      emptyState={latest ? noMatch : <NoRecordings />}
    />
  );
}
