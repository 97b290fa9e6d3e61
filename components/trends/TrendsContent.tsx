import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useTrend } from '@/lib/hooks/useTrend';
import { PERIODS } from '@/lib/trends/periods';
import type { MeasureKey } from '@/types/measures';
import type { Period } from '@/types/recording';

import { ChartCard } from './ChartCard';
import { EmptyTrend } from './EmptyTrend';
import { OtherMeasures } from './OtherMeasures';

const SKELETON = (
  <>
    <Skeleton className="h-11 rounded-xl" />
    <Skeleton className="h-[368px] rounded-2xl" />
    <Skeleton className="mt-7 h-52 rounded-2xl" />
  </>
);

export function TrendsContent(): ReactElement {
  const { t } = useLocalizer();
  const [period, setPeriod] = useState<Period>('30d');
  const [measureKey, setMeasureKey] = useState<MeasureKey>('QTc');
  const scrollRef = useRef<ScrollView>(null);
  const query = useTrend(period);
  const selectMeasure = useCallback((key: MeasureKey) => {
    setMeasureKey(key);
    scrollRef.current?.scrollTo({ y: 0 });
  }, []);

  if (!query.isSuccess) return <QueryFallback queries={[query]} skeleton={SKELETON} />;

  const trend = query.data;
  const recordingCount = trend.recordings.length;
  return (
    <>
      <ScrollContent ref={scrollRef} isAboveFooter>
        <SegmentedControl
          label={t('trends.period')}
          options={PERIODS.map((value) => ({ value, label: t(`filters.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        {recordingCount === 0 ? (
          <EmptyTrend longerPeriod={trend.shortestPeriod} onSelectPeriod={setPeriod} />
        ) : (
          <>
            <ChartCard trend={trend} measureKey={measureKey} />
            {recordingCount === 1 && <Notice icon={ChartLine} message={t('trends.oneRecording')} />}
            <OtherMeasures trend={trend} selectedKey={measureKey} onSelect={selectMeasure} />
          </>
        )}
      </ScrollContent>
      {recordingCount > 0 && (
        <Footer>
          <Button
            icon={FileText}
            label={t('trends.exportPdf')}
            onPress={() => router.push(`/export?period=${period}`)}
          />
        </Footer>
      )}
    </>
  );
}
