import { useState } from 'react';
import { type FlatList, useWindowDimensions } from 'react-native';
import {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useSharedValue,
} from 'react-native-reanimated';

import { clampValue } from '@/lib/charts/clampValue';

/** Lengths are in points of paper. */
export interface SignalScroll {
  listRef: AnimatedRef<FlatList<number>>;
  offsetX: SharedValue<number>;
  /** The offset at which the list of the current zoom mounts. */
  initialOffsetX: number;
  viewportWidth: number;
  /** A worklet. It centres the viewport on `centerX`. */
  scrollToCenter: (centerX: number) => void;
  /** Keeps the time at the centre of the viewport when the paper is scaled by `ratio`. */
  scaleOffset: (ratio: number) => void;
}

function getOffsetX(centerX: number, paperWidth: number, viewportWidth: number): number {
  'worklet';
  return clampValue(centerX - viewportWidth / 2, 0, paperWidth - viewportWidth);
}

export function useSignalScroll(paperWidth: number, startX: number): SignalScroll {
  const viewportWidth = useWindowDimensions().width;
  const listRef = useAnimatedRef<FlatList<number>>();
  const [initialOffsetX, setInitialOffsetX] = useState(
    clampValue(startX, 0, paperWidth - viewportWidth),
  );
  const offsetX = useSharedValue(initialOffsetX);

  function scrollToCenter(centerX: number): void {
    'worklet';
    scrollTo(listRef, getOffsetX(centerX, paperWidth, viewportWidth), 0, false);
  }

  function scaleOffset(ratio: number): void {
    const centerX = (offsetX.get() + viewportWidth / 2) * ratio;
    const scaledOffsetX = getOffsetX(centerX, paperWidth * ratio, viewportWidth);
    offsetX.set(scaledOffsetX);
    setInitialOffsetX(scaledOffsetX);
  }

  return { listRef, offsetX, initialOffsetX, viewportWidth, scrollToCenter, scaleOffset };
}
