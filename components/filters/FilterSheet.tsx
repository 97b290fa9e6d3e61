import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useRecordingCount } from '@/lib/hooks/useRecordings';
import { NO_FILTERS } from '@/lib/trends/periods';
import type { RecordingFilters, Source } from '@/types/recording';

import { DateFilter } from './DateFilter';

interface FilterSheetProps {
  isOpen: boolean;
  filters: RecordingFilters;
  onChange: (filters: RecordingFilters) => void;
  onApply: () => void;
  onClose: () => void;
}

/** Mounted only while the sheet is open, so that a closed sheet runs no query. */
function MatchCount({ filters }: { filters: RecordingFilters }): ReactElement {
  const { t } = useLocalizer();
  const { data: count } = useRecordingCount(filters);
  return (
    <Text aria-live="polite" className="min-h-5 text-center text-secondary text-muted-foreground">
      {count !== undefined && t('filters.matchCount', { count })}
    </Text>
  );
}

export function FilterSheet({
  isOpen,
  filters,
  onChange,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useLocalizer();
  const footer = (
    <>
      <MatchCount filters={filters} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('filters.reset')}
          variant="outline"
          className="min-w-[45%] grow"
          onPress={() => onChange(NO_FILTERS)}
        />
        <Button label={t('filters.apply')} className="min-w-[45%] grow" onPress={onApply} />
      </View>
    </>
  );
  return (
    <Sheet title={t('filters.title')} isOpen={isOpen} onClose={onClose} footer={footer}>
      <View>
        <SectionHeading title={t('filters.dates')} />
        <DateFilter dates={filters.dates} onChange={(dates) => onChange({ ...filters, dates })} />
      </View>
      <View>
        <SectionHeading title={t('filters.source')} />
        <SegmentedControl<Source | 'all'>
          label={t('filters.source')}
          options={[
            { value: 'all', label: t('filters.allSources') },
            { value: 'healthstore', label: t('measures.sources.healthstore') },
            { value: 'withings', label: t('measures.sources.withings') },
          ]}
          value={filters.source ?? 'all'}
          onChange={(option) => onChange({ ...filters, source: option === 'all' ? null : option })}
        />
      </View>
      <ListSection>
        <SwitchRow
          title={t('filters.outOfRangeOnly')}
          subtitle={t('filters.outOfRangeHint')}
          checked={filters.outOfRangeOnly}
          onCheckedChange={(outOfRangeOnly) => onChange({ ...filters, outOfRangeOnly })}
        />
      </ListSection>
    </Sheet>
  );
}
