import { type ReactElement, useMemo, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { Trace } from '@/components/charts/Trace';
import { createAdjustableProps } from '@/components/ui/adjustableProps';
import { Card } from '@/components/ui/Card';
import { type AmplitudeRange, buildOverviewPath, type SignalPaper } from '@/lib/charts/signalPaper';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { EcgSignal } from '@/types/analysis';

import { AxisLabels } from '../AxisLabels';
import type { SignalScroll } from './useSignalScroll';

interface SignalOverviewProps {
  signal: EcgSignal;
  amplitudeRange: AmplitudeRange;
  paper: SignalPaper;
  scroll: SignalScroll;
}

const TRACK_HEIGHT_PT = 44;
const TRACE_INSET_PT = 10;
const MIN_THUMB_WIDTH_PT = 8;
const PAN_ACTIVATION_PT = 4;
const THUMB_STYLE: ViewStyle = { position: 'absolute', top: 4, bottom: 4 };

function OverviewTrack({
  signal,
  amplitudeRange,
  paper: { width: paperWidth },
  scroll: { offsetX, viewportWidth, scrollToCenter },
  width,
}: SignalOverviewProps & { width: number }): ReactElement {
  const path = useMemo(() => {
    const height = TRACK_HEIGHT_PT - 2 * TRACE_INSET_PT;
    return buildOverviewPath(signal, amplitudeRange, { width, height });
  }, [signal, amplitudeRange, width]);

  const visibleWidth = width * Math.min(1, viewportWidth / paperWidth);
  const thumbWidth = Math.max(MIN_THUMB_WIDTH_PT, visibleWidth);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: (offsetX.get() / paperWidth) * width }],
  }));

  function scrollToTouch({ x }: { x: number }): void {
    'worklet';
    scrollToCenter((x / width) * paperWidth);
  }
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-PAN_ACTIVATION_PT, PAN_ACTIVATION_PT]).onUpdate(scrollToTouch),
    Gesture.Tap().onStart(scrollToTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Svg width={width} height={TRACK_HEIGHT_PT}>
          <G transform={`translate(0 ${TRACE_INSET_PT})`}>
            <Trace path={path} color="mutedForeground" strokeWidth={0.8} />
          </G>
        </Svg>
        <Animated.View style={[THUMB_STYLE, { width: thumbWidth }, thumbPosition]}>
          <View className="flex-1 rounded-md border-[1.5px] border-accent bg-accent/15" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** The whole recording with the visible part marked. A tap or a drag scrolls the trace. */
export function SignalOverview(props: SignalOverviewProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { offsetX, viewportWidth, scrollToCenter } = props.scroll;
  const { pointsPerSecond, durationS } = props.paper;

  const [positionS, setPositionS] = useState(0);
  useAnimatedReaction(
    () => Math.round(offsetX.get() / pointsPerSecond),
    (currentS, previousS) => {
      if (currentS !== previousS) scheduleOnRN(setPositionS, currentS);
    },
  );

  function formatSeconds(timeS: number): string {
    return t('detail.signal.seconds', { value: formatNumber(timeS) });
  }

  function scrollByPage(direction: number): void {
    scheduleOnUI(scrollToCenter, offsetX.get() + (0.5 + direction) * viewportWidth);
  }

  return (
    <Card
      {...createAdjustableProps(
        t('detail.signal.position'),
        formatSeconds(positionS),
        scrollByPage,
      )}
      className="px-3 pb-2 pt-1"
    >
      <ChartFrame height={TRACK_HEIGHT_PT}>
        {(width) => <OverviewTrack {...props} width={width} />}
      </ChartFrame>
      <AxisLabels labels={[0, durationS / 2, durationS].map(formatSeconds)} />
    </Card>
  );
}
