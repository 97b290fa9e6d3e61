import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/charts/geometry';
import { findNearestPointIndex } from '@/lib/charts/nearestPoint';

/** A drag scrubs when it first moves this far sideways, and scrolls when it first does so vertically. */
const ACTIVATION_DISTANCE_PT = 8;
const DRAG_TOLERANCE_PT = 2;
const TAP_TOLERANCE_PT = 16;

/** Moves `selectedIndex` on the UI thread, and calls `onSelect` each time it changes. */
export function useScrubGesture(
  positions: Point[],
  selectedIndex: SharedValue<number>,
  onSelect: (index: number) => void,
): ComposedGesture {
  return useMemo(() => {
    const selectNearestPoint = (touch: Point, tolerancePt: number): void => {
      'worklet';
      const index = findNearestPointIndex(positions, touch, tolerancePt);
      if (index === selectedIndex.get()) return;
      selectedIndex.set(index);
      scheduleOnRN(onSelect, index);
    };
    const drag = Gesture.Pan()
      .withTestId('trend-scrub')
      .activeOffsetX([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT])
      .failOffsetY([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT])
      .onUpdate((touch) => selectNearestPoint(touch, DRAG_TOLERANCE_PT));
    const tap = Gesture.Tap()
      .maxDistance(ACTIVATION_DISTANCE_PT)
      .onStart((touch) => selectNearestPoint(touch, TAP_TOLERANCE_PT));
    return Gesture.Race(drag, tap);
  }, [positions, selectedIndex, onSelect]);
}
