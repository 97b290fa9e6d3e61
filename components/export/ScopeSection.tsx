import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FilterBar } from '@/components/filters/FilterBar';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useRecordingCount } from '@/lib/hooks/useRecordings';
import { NO_FILTERS } from '@/lib/trends/periods';

import type { OptionsSectionProps } from './exportOptions';
import { RecordingPicker } from './RecordingPicker';

export function ScopeSection({ options, onChange }: OptionsSectionProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const filteredCount = formatNumber(useRecordingCount(options.filters).data ?? null);
  const totalCount = formatNumber(useRecordingCount(NO_FILTERS).data ?? null);
  return (
    <View>
      <SectionHeading title={t('common.tabs.recordings')} />
      <View className="gap-3">
        <SegmentedControl
          label={t('common.tabs.recordings')}
          options={[
            { value: 'single', label: t('export.scopes.single') },
            { value: 'filtered', label: t('export.scopes.filtered', { number: filteredCount }) },
            { value: 'all', label: t('export.scopes.all', { number: totalCount }) },
          ]}
          value={options.scopeKind}
          onChange={(scopeKind) => onChange({ scopeKind })}
        />
        {options.scopeKind === 'single' && (
          <RecordingPicker
            recordingId={options.recordingId}
            onChange={(recordingId) => onChange({ recordingId })}
          />
        )}
        {options.scopeKind === 'filtered' && (
          <FilterBar filters={options.filters} onChange={(filters) => onChange({ filters })} />
        )}
      </View>
    </View>
  );
}
