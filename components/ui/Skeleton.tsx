import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClasses } from './mergeClasses';

const MIN_OPACITY = 0.5;
const FADE_DURATION_MS = 800;
const INFINITE_REPEAT_COUNT = -1;

/** A pulsing placeholder. Reanimated skips the animation when the user reduces motion. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fadeAnimation = withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS });
    opacity.set(withRepeat(fadeAnimation, INFINITE_REPEAT_COUNT, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View testID="skeleton" style={pulseStyle}>
      <View className={mergeClasses('rounded-lg bg-muted', className)} />
    </Animated.View>
  );
}
