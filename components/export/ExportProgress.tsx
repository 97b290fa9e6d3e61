import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useExportProgress } from '@/lib/stores/exportProgress';

/** Subscribes to the progress itself, so the form does not render again for each percent. */
export function ExportProgress({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const percent = useExportProgress((progress) => progress.percent);
  const label = t('export.progress.label');
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <View accessible className="flex-row flex-wrap justify-between gap-x-2">
          <Text className="max-w-full font-semibold text-secondary">{label}</Text>
          <Text className="text-secondary text-muted-foreground">
            {t('export.progress.percent', { percent: formatNumber(percent) })}
          </Text>
        </View>
        <ProgressBar label={label} completedCount={percent} totalCount={100} />
      </View>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}
