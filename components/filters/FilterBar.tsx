import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { formatDateRange } from '@/lib/i18n/datePhrases';
import type { Localizer } from '@/lib/i18n/localizer';
import type { RecordingFilters } from '@/types/recording';

import { FilterChip } from './FilterChip';
import { FilterSheet } from './FilterSheet';

interface FilterBarProps {
  filters: RecordingFilters;
  onChange: (filters: RecordingFilters) => void;
}

function getDatesLabel(localizer: Localizer, dates: RecordingFilters['dates']): string {
  if (typeof dates === 'object') return formatDateRange(localizer, dates);
  return localizer.t(dates === 'all' ? 'filters.allDates' : `filters.periods.${dates}`);
}

/** Three chips that show `filters`, and the sheet that edits them. */
export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftFilters, setDraftFilters] = useState(filters);
  const { dates, source, outOfRangeOnly } = filters;

  function openSheet(): void {
    setDraftFilters(filters);
    setIsSheetOpen(true);
  }

  function applyDraftFilters(): void {
    setIsSheetOpen(false);
    onChange(draftFilters);
  }

  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      <FilterChip
        label={getDatesLabel(localizer, dates)}
        leadingIcon={Calendar}
        isActive={dates !== 'all'}
        onPress={openSheet}
      />
      <FilterChip
        label={source ? t(`measures.sources.${source}`) : t('filters.allSources')}
        trailingIcon={ChevronDown}
        isActive={source !== null}
        onPress={openSheet}
      />
      <FilterChip
        role="checkbox"
        label={t('filters.outOfRange')}
        isActive={outOfRangeOnly}
        onPress={() => onChange({ ...filters, outOfRangeOnly: !outOfRangeOnly })}
      />
      <FilterSheet
        isOpen={isSheetOpen}
        filters={draftFilters}
        onChange={setDraftFilters}
        onApply={applyDraftFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
