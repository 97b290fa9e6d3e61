import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DateRow } from '@/components/ui/DateRow';
import { ListSection } from '@/components/ui/ListSection';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { getDayRange, moveRangeBound, PERIODS, resolveTimeRange } from '@/lib/trends/periods';
import type { Period, TimeRange } from '@/types/recording';

type RangeBound = keyof TimeRange;

const RANGE_BOUNDS: RangeBound[] = ['from', 'to'];

interface DateFilterProps {
  dates: Period | TimeRange;
  onChange: (dates: Period | TimeRange) => void;
}

/** Selects a period that ends today, or a custom range of whole days. */
export function DateFilter({ dates, onChange }: DateFilterProps): ReactElement {
  const { t } = useLocalizer();
  const now = useDependencies().getNow();
  const [openBound, setOpenBound] = useState<RangeBound | null>(null);
  const isCustom = typeof dates === 'object';

  function selectOption(option: Period | 'custom'): void {
    const currentMonth = getDayRange(startOfMonth(now), now);
    setOpenBound(null);
    onChange(option === 'custom' ? (resolveTimeRange(dates, now) ?? currentMonth) : option);
  }

  return (
    <View className="gap-3">
      <SegmentedControl<Period | 'custom'>
        label={t('filters.dates')}
        options={[
          ...PERIODS.map((period) => ({ value: period, label: t(`filters.periods.${period}`) })),
          { value: 'custom', label: t('filters.custom') },
        ]}
        value={isCustom ? 'custom' : dates}
        onChange={selectOption}
      />
      {isCustom && (
        <ListSection>
          {RANGE_BOUNDS.map((bound) => (
            <DateRow
              key={bound}
              title={t(`filters.${bound}`)}
              value={startOfDay(dates[bound])}
              maximumDate={endOfDay(now)}
              onChange={(date) => onChange(moveRangeBound(dates, bound, date))}
              isOpen={openBound === bound}
              onOpenChange={(isOpen) => setOpenBound(isOpen ? bound : null)}
            />
          ))}
        </ListSection>
      )}
    </View>
  );
}
