import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { WAVE_COLORS } from '@/components/charts/WaveShading';
import { createAdjustableProps } from '@/components/ui/adjustableProps';
import { HANDLE_ROW_HEIGHT_PT, HANDLE_WIDTH_PT } from '@/lib/charts/templateEditor';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MARKER_WAVES } from '@/lib/measures/markerEdits';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { createMarkerGesture, type MarkerGestureOptions, SNAP_ANIMATION } from './markerGesture';
import { KNOB_CENTER_Y_PT, MarkerKnob } from './MarkerKnob';

interface MarkerProps extends MarkerGestureOptions {
  isSelected: boolean;
  valueText: string;
}

const LINE_TOUCH_WIDTH_PT = 24;

/** Returns a box whose centre is at x = 0, so that a translation sets its centre. */
function getCenteredBox(width: number, top: number, height: number): ViewStyle {
  return { position: 'absolute', left: -width / 2, top, width, height, alignItems: 'center' };
}

/** A vertical line, and a knob that a leader joins to it. Either can be dragged. */
export const Marker = memo(function Marker({
  isSelected,
  valueText,
  ...gestureOptions
}: MarkerProps): ReactElement {
  const { t } = useLocalizer();
  const { handle, layout, lineX, actions } = gestureOptions;
  const { name, knobOffsetX } = handle;
  const color = useThemeColors()[WAVE_COLORS[MARKER_WAVES[name]].text];
  const lineWidth = isSelected ? 2 : 1;

  const offsetX = useDerivedValue(() => withTiming(knobOffsetX, SNAP_ANIMATION));
  const linePosition = useAnimatedStyle(() => ({ transform: [{ translateX: lineX.get() }] }));
  const knobPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: lineX.get() + offsetX.get() }],
  }));
  const leaderPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: lineX.get() + offsetX.get() / 2 },
      { rotate: `${(-Math.atan2(offsetX.get(), KNOB_CENTER_Y_PT)).toFixed(3)}rad` },
      { scaleY: Math.hypot(offsetX.get(), KNOB_CENTER_Y_PT) / KNOB_CENTER_Y_PT },
    ],
  }));

  return (
    <>
      <GestureDetector gesture={createMarkerGesture(gestureOptions)}>
        <Animated.View
          style={[getCenteredBox(LINE_TOUCH_WIDTH_PT, 0, layout.height), linePosition]}
        >
          <View className="flex-1" style={{ width: lineWidth, backgroundColor: color }} />
        </Animated.View>
      </GestureDetector>
      <Animated.View
        style={[
          getCenteredBox(lineWidth, layout.height, KNOB_CENTER_Y_PT),
          { backgroundColor: color, pointerEvents: 'none' },
          leaderPosition,
        ]}
      />
      <GestureDetector gesture={createMarkerGesture(gestureOptions).withTestId(`marker-${name}`)}>
        <Animated.View
          {...createAdjustableProps(t(`measures.markers.${name}`), valueText, (direction) =>
            actions.stepMarker(name, direction),
          )}
          style={[
            getCenteredBox(HANDLE_WIDTH_PT, layout.height, HANDLE_ROW_HEIGHT_PT),
            knobPosition,
          ]}
        >
          <MarkerKnob color={color} isSelected={isSelected} />
        </Animated.View>
      </GestureDetector>
    </>
  );
});
