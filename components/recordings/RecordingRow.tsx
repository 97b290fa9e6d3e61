import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { SOURCE_ICONS } from '@/components/measures/icons';
import { Badge } from '@/components/ui/Badge';
import { DisclosureIndicator } from '@/components/ui/DisclosureIndicator';
import { Icon } from '@/components/ui/Icon';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { getMeasureLabel } from '@/lib/measures/labels';
import { getMeasureValue, MEASURES } from '@/lib/measures/measures';
import { getRangeSide, THRESHOLD_MEASURES } from '@/lib/measures/thresholds';
import type { RecordingListItem, RecordingSummary } from '@/types/recording';

import { describeRecording } from './describeRecording';
import { openRecording } from './openRecording';
import { RowReading } from './RowReading';
import { RowThumbnail } from './RowThumbnail';

/** A narrower window gets a smaller thumbnail and no chevron. */
const MIN_REGULAR_WIDTH_PT = 375;
const THUMBNAIL_WIDTH_PT = 48;
const COMPACT_THUMBNAIL_WIDTH_PT = 32;

interface RecordingRowProps {
  recording: RecordingListItem;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

/** Also names the formula of the QTc column. */
function MonthHeading({ recording }: { recording: RecordingSummary }): ReactElement {
  const { t, formatDate } = useLocalizer();
  return (
    <View className="mt-3 flex-row flex-wrap items-baseline justify-between">
      <SectionHeading title={formatDate(recording.startedAt, 'longMonthYear')} />
      <Text className="px-1 pb-2 text-caption text-muted-foreground">
        {getMeasureLabel(t, 'QTc', recording.qtcFormula)}
      </Text>
    </View>
  );
}

function RowTitle({ recording }: { recording: RecordingSummary }): ReactElement {
  const { t, formatDate, formatNumber } = useLocalizer();
  const { startedAt, source, quality, edited } = recording;
  const result =
    quality === 'unreadable'
      ? t('measures.quality.unreadable')
      : `${formatNumber(getMeasureValue(recording, 'HR'))}\u00a0${t(MEASURES.HR.unitKey)}`;
  return (
    <View className="max-w-full gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text className="shrink font-semibold">{formatDate(startedAt, 'weekdayDayMonth')}</Text>
        {quality === 'noisy' && <Badge tone="warning" label={t('measures.quality.noisy')} />}
        {edited && <Icon icon={Pencil} color="mutedForeground" size={13} />}
      </View>
      <View className="flex-row items-center gap-1">
        <Icon icon={SOURCE_ICONS[source]} color="mutedForeground" size={14} />
        <Text className="shrink text-secondary text-muted-foreground">
          {`${formatDate(startedAt, 'time')} · ${result}`}
        </Text>
      </View>
    </View>
  );
}

/** The rows of one month form a card. */
export const RecordingRow = memo(function RecordingRow({
  recording,
  isFirstOfMonth,
  isLastOfMonth,
}: RecordingRowProps): ReactElement {
  const localizer = useLocalizer();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH_PT;
  const shownMeasures = THRESHOLD_MEASURES.filter(
    (measure) => measure === 'QTc' || getRangeSide(recording.outOfRange, measure),
  );
  const label = [
    localizer.formatDate(recording.startedAt, 'weekdayDate'),
    localizer.formatDate(recording.startedAt, 'time'),
    describeRecording(localizer, recording, ['HR', ...shownMeasures]),
  ].join(', ');
  return (
    <>
      {isFirstOfMonth && <MonthHeading recording={recording} />}
      <Pressable
        role="button"
        aria-label={label}
        testID="recording-row"
        onPress={() => openRecording(recording.id)}
        className={mergeClasses(
          'min-h-16 flex-row items-center gap-2 border-x border-t border-border bg-card px-3 py-2.5 active:bg-muted',
          isFirstOfMonth && 'rounded-t-2xl',
          isLastOfMonth && 'rounded-b-2xl border-b',
        )}
      >
        <RowThumbnail
          recording={recording}
          width={isCompact ? COMPACT_THUMBNAIL_WIDTH_PT : THUMBNAIL_WIDTH_PT}
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-1 ps-0.5">
          <RowTitle recording={recording} />
          {recording.quality !== 'unreadable' && <RowReading recording={recording} />}
        </View>
        {!isCompact && <DisclosureIndicator />}
      </Pressable>
    </>
  );
});
