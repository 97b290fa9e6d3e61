import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { type ReactElement, useReducer } from 'react';
import { Pressable, View } from 'react-native';

import { SOURCE_ICONS } from '@/components/measures/icons';
import { Badge } from '@/components/ui/Badge';
import { DisclosureIndicator } from '@/components/ui/DisclosureIndicator';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useForegroundEffect } from '@/lib/hooks/useForegroundEffect';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Localizer } from '@/lib/i18n/localizer';
import { getMissingValueReason } from '@/lib/measures/labels';
import type { RecordingListItem, RecordingSummary } from '@/types/recording';

import { describeRecording } from './describeRecording';
import { LatestReading, SECONDARY_MEASURES } from './LatestReading';
import { openRecording } from './openRecording';

function getCardTitle({ t, formatDate }: Localizer, startedAt: number, now: number): string {
  const time = formatDate(startedAt, 'time');
  const ageInDays = differenceInCalendarDays(now, startedAt);
  if (ageInDays === 0) return t('recordings.latest.today', { time });
  if (ageInDays === 1) return t('recordings.latest.yesterday', { time });
  return t('recordings.latest.earlier', { date: formatDate(startedAt, 'date'), time });
}

function UnreadableReading({ recording }: { recording: RecordingSummary }): ReactElement {
  const { t } = useLocalizer();
  return (
    <View className="items-start gap-2">
      <Text className="font-bold text-headline">{t('measures.quality.unreadable')}</Text>
      <Badge tone="warning" label={getMissingValueReason(t, recording, 'QTc')} />
      <Text className="text-secondary text-muted-foreground">
        {t('recordings.latest.recordAgain')}
      </Text>
    </View>
  );
}

export function LatestRecordingCard({ recording }: { recording: RecordingListItem }): ReactElement {
  const localizer = useLocalizer();
  const { getNow } = useDependencies();
  // "Today" becomes "Yesterday" while the app is suspended.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useForegroundEffect(forceRender);
  const title = getCardTitle(localizer, recording.startedAt, getNow());
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${describeRecording(localizer, recording, ['QTc', ...SECONDARY_MEASURES])}`}
      onPress={() => openRecording(recording.id)}
      className="gap-2 rounded-2xl border border-border bg-card p-4 active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={SOURCE_ICONS[recording.source]} color="mutedForeground" size={14} />
        <Text className="flex-1 text-secondary text-muted-foreground">{title}</Text>
        <DisclosureIndicator />
      </View>
      {recording.quality === 'unreadable' ? (
        <UnreadableReading recording={recording} />
      ) : (
        <LatestReading recording={recording} />
      )}
    </Pressable>
  );
}
