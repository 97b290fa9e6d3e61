import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EditedBadge } from '@/components/measures/EditedBadge';
import { MeasureValue } from '@/components/measures/MeasureValue';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { countDaysUntilPurge } from '@/lib/services/deletion';
import type { DeletedRecordingSummary } from '@/types/recording';

const WARNING_DAY_COUNT = 3;

interface DeletedRecordingCardProps {
  recording: DeletedRecordingSummary;
  onRestore: () => void;
}

export function DeletedRecordingCard({
  recording,
  onRestore,
}: DeletedRecordingCardProps): ReactElement {
  const { t, formatDate, formatNumber } = useLocalizer();
  const { getNow } = useDependencies();
  const dayCount = countDaysUntilPurge(recording.deletedAt, getNow());
  return (
    <Card className="gap-2.5 p-3.5">
      <View accessible className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text className="font-semibold">{formatDate(recording.startedAt, 'date')}</Text>
        <Text className="grow text-secondary text-muted-foreground">
          {formatDate(recording.startedAt, 'time')}
        </Text>
        {recording.edited && <EditedBadge />}
        <Badge
          tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
          label={t('settings.deleted.daysLeft', {
            count: dayCount,
            number: formatNumber(dayCount),
          })}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3.5 gap-y-2.5">
        {recording.quality === 'unreadable' ? (
          <Text className="text-muted-foreground">{t('measures.quality.unreadable')}</Text>
        ) : (
          <>
            <MeasureValue measureKey="HR" values={recording} />
            <MeasureValue measureKey="QTc" values={recording} />
          </>
        )}
        <Button
          variant="link"
          className="ms-auto max-w-full bg-accent-tint px-3"
          label={t('settings.deleted.restore')}
          onPress={onRestore}
        />
      </View>
    </Card>
  );
}
