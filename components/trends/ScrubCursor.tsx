import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Point, Rectangle } from '@/lib/charts/geometry';

interface ScrubCursorProps {
  plot: Rectangle;
  positions: Point[];
  /** An index outside `positions` hides the cursor. */
  selectedIndex: SharedValue<number>;
}

/** A vertical line and a ring that follow the selected point on the UI thread. */
export function ScrubCursor({ plot, positions, selectedIndex }: ScrubCursorProps): ReactElement {
  const lineStyle = useAnimatedStyle(() => {
    const position: Point | undefined = positions[selectedIndex.get()];
    return { opacity: position ? 1 : 0, transform: [{ translateX: position?.x ?? 0 }] };
  });
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: positions[selectedIndex.get()]?.y ?? 0 }],
  }));
  return (
    <View className="pointer-events-none absolute -left-2.5 top-0 w-5">
      <Animated.View style={lineStyle}>
        <View
          className="absolute left-[9.25px] w-[1.5px] rounded-full bg-foreground/30"
          style={{ top: plot.y, height: plot.height }}
        />
        <Animated.View style={ringStyle}>
          <View className="-mt-2.5 size-5 rounded-full border-2 border-foreground" />
        </Animated.View>
      </Animated.View>
    </View>
  );
}
