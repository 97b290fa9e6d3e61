import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { MeasureCaption } from '@/components/measures/MeasureCaption';
import { Quantity } from '@/components/measures/Quantity';
import { openRecording } from '@/components/recordings/openRecording';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { TrendPoint } from '@/lib/charts/trendPoints';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MEASURES } from '@/lib/measures/measures';
import { RANGE_ARROWS } from '@/lib/measures/thresholds';
import { setRecordingFilters } from '@/lib/stores/recordingFilters';
import { getDayRange, NO_FILTERS } from '@/lib/trends/periods';

import { describePoint, formatPointTime, listPointRemarks } from './descriptions';
import type { MeasureTrend } from './measureTrend';

interface SelectedReadingProps {
  trend: MeasureTrend;
  point: TrendPoint;
  onClose: () => void;
}

/** A daily median has several recordings, so it opens the list of its day. */
function openPoint({ reading, timestamp }: TrendPoint): void {
  if (reading) {
    openRecording(reading.recording.id);
    return;
  }
  setRecordingFilters({ ...NO_FILTERS, dates: getDayRange(timestamp) });
  router.navigate('/');
}

export function SelectedReading({ trend, point, onClose }: SelectedReadingProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const side = point.reading?.rangeSide ?? null;
  // The panel never shrinks, so text that wraps for some readings cannot move the chart.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      className="grow"
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      <Pressable
        role="button"
        aria-label={t('trends.openReading', { reading: describePoint(localizer, trend, point) })}
        onPress={() => openPoint(point)}
        className="grow rounded-[10px] bg-background p-2.5 active:bg-muted"
      >
        <View className="pe-8">
          <MeasureCaption
            measureKey={trend.measureKey}
            qtcFormula={trend.qtcFormula}
            remarks={listPointRemarks(localizer, point)}
          />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Quantity
            size="hero"
            value={point.value}
            unit={t(MEASURES[trend.measureKey].unitKey)}
            isOutOfRange={side !== null}
          />
          {side && (
            <Badge
              tone="destructive"
              className="mt-3"
              label={`${RANGE_ARROWS[side]} ${t(`measures.rangeSides.${side}`)}`}
            />
          )}
        </View>
        <View className="flex-row items-center gap-0.5">
          <Text className="shrink font-semibold text-secondary text-accent">
            {formatPointTime(localizer, point)}
          </Text>
          <Icon icon={ChevronRight} color="accent" size={16} isDirectional />
        </View>
      </Pressable>
      <IconButton
        icon={X}
        size={18}
        color="mutedForeground"
        label={t('common.close')}
        onPress={onClose}
        className="absolute end-0 top-0"
      />
    </View>
  );
}
