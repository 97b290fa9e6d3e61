import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  queries: { isError: UseQueryResult['isError']; refetch: () => unknown }[];
  skeleton?: ReactElement;
}

/** A screen's content until its `queries` have data: a skeleton, or an error with Retry. */
export function QueryFallback({ queries, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useLocalizer();
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length > 0) {
    return (
      <View className="flex-1 p-4">
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('common.loadFailed.title')}
          body={t('common.loadFailed.body')}
        >
          <Button
            label={t('common.retry')}
            onPress={() => failedQueries.forEach((query) => query.refetch())}
          />
        </EmptyState>
      </View>
    );
  }
  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      className="flex-1 gap-3 overflow-hidden p-4"
    >
      {skeleton ?? (
        <>
          <Skeleton className="h-48 rounded-2xl" />
          <Skeleton className="h-32 rounded-2xl" />
        </>
      )}
    </View>
  );
}
