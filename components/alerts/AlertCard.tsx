import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { EditedBadge } from '@/components/measures/EditedBadge';
import { RANGE_ICONS } from '@/components/measures/icons';
import { Quantity } from '@/components/measures/Quantity';
import { openRecording } from '@/components/recordings/openRecording';
import { getThresholdLabel } from '@/components/thresholds/getThresholdLabel';
import { Badge } from '@/components/ui/Badge';
import { DisclosureIndicator } from '@/components/ui/DisclosureIndicator';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { QtcFormula } from '@/types/analysis';
import type { AlertListItem, Thresholds } from '@/types/measures';

export interface AlertSettings {
  thresholds: Thresholds;
  qtcFormula: QtcFormula;
}

function AlertLine({
  alert,
  thresholds,
  qtcFormula,
}: AlertSettings & { alert: AlertListItem }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { measure, side, valueMs, read } = alert;
  const { minMs, maxMs } = thresholds[measure];

  return (
    <View className="flex-row items-center gap-3">
      <IconBadge icon={RANGE_ICONS[side]} tone={read ? 'neutral' : 'destructive'} variant="small" />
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
  const { recordingId, recordingStartedAt, edited } = alerts[0];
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
          {edited && <EditedBadge />}
          {isUnread && <Badge tone="accent" label={t('alerts.new')} />}
        </View>
        <DisclosureIndicator />
      </View>
      {alerts.map((alert) => (
        <AlertLine key={alert.id} alert={alert} {...settings} />
      ))}
    </Pressable>
  );
}
