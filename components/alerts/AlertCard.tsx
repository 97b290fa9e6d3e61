import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Quantity } from '@/components/measures/Quantity';
import { openRecording } from '@/components/recordings/openRecording';
import { getThresholdLabel } from '@/components/thresholds/getThresholdLabel';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { QtcFormula } from '@/types/analysis';
import type { AlertListItem, Thresholds } from '@/types/measures';

export interface AlertSettings {
  thresholds: Thresholds;
  qtcFormula: QtcFormula;
}

const SIDE_ICONS = { above: ArrowUp, below: ArrowDown };

function AlertLine({
  alert,
  thresholds,
  qtcFormula,
}: AlertSettings & { alert: AlertListItem }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { measure, side, valueMs, read } = alert;
  const { minMs, maxMs } = thresholds[measure];
  const { backgroundClass, color } = TONES[read ? 'neutral' : 'destructive'];
  return (
    <View className="flex-row items-center gap-3">
      <View
        className={mergeClasses('size-9 items-center justify-center rounded-full', backgroundClass)}
      >
        <Icon icon={SIDE_ICONS[side]} color={color} size={18} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <Text className="font-medium">{getThresholdLabel(t, measure, qtcFormula)}</Text>
          <Text className="text-secondary text-muted-foreground">
            {t(`alerts.${side}`, { limit: formatNumber(side === 'above' ? maxMs : minMs) })}
          </Text>
        </View>
        <Quantity value={valueMs} unit={t('measures.units.ms')} isOutOfRange />
      </View>
    </View>
  );
}

/** The alerts of one recording. A press opens the recording. */
export function AlertCard({
  alerts,
  ...settings
}: AlertSettings & { alerts: AlertListItem[] }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { recordingId, recordingStartedAt } = alerts[0];
  const isUnread = alerts.some(({ read }) => !read);
  return (
    <Pressable
      role="button"
      onPress={() => openRecording(recordingId)}
      className="gap-2.5 rounded-2xl border border-border bg-card p-3.5 active:bg-muted"
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text className="font-semibold">{formatDate(recordingStartedAt, 'weekdayDate')}</Text>
          <Text className="grow text-secondary text-muted-foreground">
            {formatDate(recordingStartedAt, 'time')}
          </Text>
          {isUnread && <Badge tone="accent" label={t('alerts.new')} />}
        </View>
        <Icon icon={ChevronRight} color="mutedForeground" size={18} isDirectional />
      </View>
      {alerts.map((alert) => (
        <AlertLine key={alert.id} alert={alert} {...settings} />
      ))}
    </Pressable>
  );
}
