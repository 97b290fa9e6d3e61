import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface ExportProgressProps {
  percent: number;
  onCancel: () => void;
}

export function ExportProgress({ percent, onCancel }: ExportProgressProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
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
