import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useImportStatus } from '@/lib/stores/importStatus';

/** Subscribes to the progress itself, so the list does not render again for each recording. */
export function ImportProgressBar(): ReactElement | null {
  const { t, formatNumber } = useLocalizer();
  const progress = useImportStatus((status) => status.progress);
  if (!progress) return null;
  const { source, completedCount, totalCount } = progress;
  const label = t('recordings.import.running', { source: t(`measures.sources.${source}`) });
  return (
    <View className="gap-2 border-b border-border bg-card px-4 pb-3 pt-2.5">
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        <Text className="max-w-full font-medium text-secondary">{label}</Text>
        <Text className="text-secondary text-muted-foreground">
          {t('recordings.import.progress', {
            completed: formatNumber(completedCount),
            total: formatNumber(totalCount),
          })}
        </Text>
      </View>
      <ProgressBar label={label} completedCount={completedCount} totalCount={totalCount} />
    </View>
  );
}
