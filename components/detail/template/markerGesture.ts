import { selectionAsync } from 'expo-haptics';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '@/lib/charts/clampValue';
import type { MarkerHandle, TemplateEditorLayout } from '@/lib/charts/templateEditor';

import type { MarkerActions } from './useMarkerEditor';

export interface MarkerGestureOptions {
  handle: MarkerHandle;
  layout: TemplateEditorLayout;
  lineX: SharedValue<number>;
  actions: MarkerActions;
}

export const SNAP_ANIMATION = { duration: 180 };

const ACTIVATION_OFFSET_PT = 2;
/** A touch that first moves this far vertically scrolls the page instead. */
const SCROLL_OFFSET_PT = 8;
const HAPTIC_INTERVAL_MS = 10;

function playHapticTick(): void {
  void selectionAsync();
}

/** Moves `lineX` on the UI thread in whole ms, and reports to `actions` on the JavaScript thread. */
export function createMarkerGesture({
  handle,
  layout,
  lineX,
  actions,
}: MarkerGestureOptions): PanGesture {
  const { name, timeMs: startMs, lineX: startX, minMs, maxMs } = handle;
  const { pointsPerMs, width } = layout;
  const { selectMarker, previewMarkers, changeMarkers } = actions;

  function getTimeMs(translationX: number): number {
    'worklet';
    return startMs + Math.round(clampValue(translationX, -startX, width - startX) / pointsPerMs);
  }

  function getLineX(timeMs: number): number {
    'worklet';
    return startX + (timeMs - startMs) * pointsPerMs;
  }

  return Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_OFFSET_PT, ACTIVATION_OFFSET_PT])
    .failOffsetY([-SCROLL_OFFSET_PT, SCROLL_OFFSET_PT])
    .onBegin(() => scheduleOnRN(selectMarker, name))
    .onUpdate(({ translationX }) => {
      const previousMs = getTimeMs(lineX.get() - startX);
      const timeMs = getTimeMs(translationX);
      if (timeMs === previousMs) return;
      lineX.set(getLineX(timeMs));
      scheduleOnRN(previewMarkers, { [name]: clampValue(timeMs, minMs, maxMs) });
      if (Math.floor(timeMs / HAPTIC_INTERVAL_MS) !== Math.floor(previousMs / HAPTIC_INTERVAL_MS)) {
        scheduleOnRN(playHapticTick);
      }
    })
    .onEnd(({ translationX }, isReleased) => {
      const timeMs = getTimeMs(translationX);
      const isAccepted = isReleased && timeMs >= minMs && timeMs <= maxMs;
      lineX.set(isAccepted ? getLineX(timeMs) : withTiming(startX, SNAP_ANIMATION));
      if (isReleased) scheduleOnRN(changeMarkers, { [name]: timeMs });
      scheduleOnRN(previewMarkers, null);
    });
}
