import { useEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Scale } from '@/lib/charts/geometry';
import type { MarkerName, Markers } from '@/types/analysis';

/** The x of each marker on the UI thread. That of a missing marker is not drawn. */
export type MarkerPositions = Record<MarkerName, SharedValue<number>>;

function useMarkerPosition(timeMs: number | null, getX: Scale): SharedValue<number> {
  const x = getX(timeMs ?? 0);
  const position = useSharedValue(x);
  useEffect(() => position.set(x), [position, x]);
  return position;
}

/** The positions follow `markers`, and a drag moves them without a render. */
export function useMarkerPositions(markers: Markers, getX: Scale): MarkerPositions {
  const pOn = useMarkerPosition(markers.pOn, getX);
  const pOff = useMarkerPosition(markers.pOff, getX);
  const qrsOn = useMarkerPosition(markers.qrsOn, getX);
  const qrsOff = useMarkerPosition(markers.qrsOff, getX);
  const tEnd = useMarkerPosition(markers.tEnd, getX);
  return useMemo(() => ({ pOn, pOff, qrsOn, qrsOff, tEnd }), [pOn, pOff, qrsOn, qrsOff, tEnd]);
}
