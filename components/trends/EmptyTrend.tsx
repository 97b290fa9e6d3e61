import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import { Trace } from '@/components/charts/Trace';
import { IllustrationFrame } from '@/components/illustrations/IllustrationFrame';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { buildLinePath } from '@/lib/charts/geometry';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Period } from '@/types/recording';

interface EmptyTrendProps {
  /** A period that holds recordings, or `null` when there are none at all. */
  longerPeriod: Period | null;
  onSelectPeriod: (period: Period) => void;
}

const POINTS = [120, 88, 108, 72, 92, 56, 70].map((y, index) => ({ x: 32 + 46 * index, y }));
const DOTS_PATH = POINTS.map((point) => buildLinePath([point, point])).join('');

const ILLUSTRATION = (
  <IllustrationFrame className="h-[122px] w-[212px] rounded-2xl">
    <Trace path={buildLinePath(POINTS)} color="accent" strokeWidth={4} opacity={0.45} />
    <Trace path={DOTS_PATH} color="accent" strokeWidth={13} />
  </IllustrationFrame>
);

export function EmptyTrend({ longerPeriod, onSelectPeriod }: EmptyTrendProps): ReactElement {
  const { t } = useLocalizer();
  if (longerPeriod === null) {
    return (
      <EmptyState
        icon={ChartLine}
        illustration={ILLUSTRATION}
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
      illustration={ILLUSTRATION}
      title={t('trends.emptyPeriod.title')}
      body={t('trends.emptyPeriod.body')}
    >
      <Button label={t('trends.emptyPeriod.action')} onPress={() => onSelectPeriod(longerPeriod)} />
    </EmptyState>
  );
}
