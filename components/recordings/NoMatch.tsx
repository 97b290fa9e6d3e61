import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { setRecordingFilters } from '@/lib/stores/recordingFilters';
import { NO_FILTERS } from '@/lib/trends/periods';

export function NoMatch(): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon={SearchX}
      title={t('recordings.noMatch.title')}
      body={t('recordings.noMatch.body')}
    >
      <Button
        label={t('recordings.noMatch.clear')}
        variant="outline"
        onPress={() => setRecordingFilters(NO_FILTERS)}
      />
    </EmptyState>
  );
}
