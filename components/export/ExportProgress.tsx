import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LabeledProgressBar } from '@/components/ui/LabeledProgressBar';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useExportProgress } from '@/lib/stores/exportProgress';

/** Subscribes to the progress itself, so the form does not render again for each percent. */
export function ExportProgress({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const percent = useExportProgress((progress) => progress.percent);
  return (
    <View className="flex-row items-center gap-4">
      <LabeledProgressBar
        className="flex-1"
        label={t('export.progress.label')}
        valueText={t('export.progress.percent', { percent: formatNumber(percent) })}
        completedCount={percent}
        totalCount={100}
      />
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}
