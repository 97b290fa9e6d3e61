import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import { TrendIllustration } from '@/components/illustrations/TrendIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Period } from '@/types/recording';

interface EmptyTrendProps {
  /** A period that holds recordings, or `null` when there are none at all. */
  longerPeriod: Period | null;
  onSelectPeriod: (period: Period) => void;
}

export function EmptyTrend({ longerPeriod, onSelectPeriod }: EmptyTrendProps): ReactElement {
  const { t } = useLocalizer();
  if (longerPeriod === null) {
    return (
      <EmptyState
        icon={ChartLine}
        illustration={<TrendIllustration />}
        title={t('trends.noData.title')}
        body={t('trends.noData.body')}
      >
        <Button label={t('trends.noData.action')} onPress={() => router.navigate('/')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CalendarSearch}
      illustration={<TrendIllustration />}
      title={t('trends.emptyPeriod.title')}
      body={t('trends.emptyPeriod.body')}
    >
      <Button label={t('trends.emptyPeriod.action')} onPress={() => onSelectPeriod(longerPeriod)} />
    </EmptyState>
  );
}
