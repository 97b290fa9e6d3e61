import { sort } from 'd3-array';
import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { createAdjustableProps } from '@/components/ui/adjustableProps';
import type { Point, Rectangle } from '@/lib/charts/geometry';
import { layoutTrendChart, type TrendChartLayout } from '@/lib/charts/trendChart';
import type { TrendPoint } from '@/lib/charts/trendPoints';

import type { MeasureTrend } from './measureTrend';
import { NOTE_PILL_SIZE_PT } from './NotePill';
import { ScrubCursor } from './ScrubCursor';
import { TrendDrawing } from './TrendDrawing';
import { useScrubGesture } from './useScrubGesture';

export const CHART_HEIGHT_PT = 204;

const VALUE_LABEL_WIDTH_PT = 30;
const TIME_LABEL_HEIGHT_PT = 20;
const NO_SELECTION = -1;

interface TrendChartProps {
  trend: MeasureTrend;
  width: number;
  /** Read by screen readers. */
  summary: string;
  /** The spoken form of the selected point. `null` clears the cursor. */
  selectionText: string | null;
  onSelect: (point: TrendPoint) => void;
}

interface ChartGeometry {
  plot: Rectangle;
  layout: TrendChartLayout;
  /** Oldest first. */
  points: TrendPoint[];
  /** The coordinates of `points` alone, because a worklet copies what it captures. */
  positions: Point[];
}

function layoutChart(trend: MeasureTrend, width: number): ChartGeometry {
  const top = trend.notes.length > 0 ? NOTE_PILL_SIZE_PT : 0;
  const height = CHART_HEIGHT_PT - top - TIME_LABEL_HEIGHT_PT;
  const plot = { x: 0, y: top, width: width - VALUE_LABEL_WIDTH_PT, height };
  const layout = layoutTrendChart({ ...trend, plot });
  const points = sort(layout.points, ({ timestamp }) => timestamp);
  return { plot, layout, points, positions: points.map(({ x, y }) => ({ x, y })) };
}

export function TrendChart({
  trend,
  width,
  summary,
  selectionText,
  onSelect,
}: TrendChartProps): ReactElement {
  const { plot, layout, points, positions } = useMemo(
    () => layoutChart(trend, width),
    [trend, width],
  );
  const selectedIndex = useSharedValue(NO_SELECTION);
  // The JavaScript thread's copy of `selectedIndex`, whose writes reach the UI thread later.
  const [reportedIndex, setReportedIndex] = useState(NO_SELECTION);
  const reportSelection = useCallback(
    (index: number) => {
      // The data can change while a scrub event is on its way from the UI thread.
      if (index >= points.length) return;
      void selectionAsync();
      setReportedIndex(index);
      onSelect(points[index]);
    },
    [points, onSelect],
  );
  const gesture = useScrubGesture(positions, selectedIndex, reportSelection);

  useEffect(() => {
    if (selectionText === null) selectedIndex.set(NO_SELECTION);
  }, [selectionText, selectedIndex]);

  /** A screen reader starts at the newest point and steps from there. */
  function stepSelection(direction: 1 | -1): void {
    const index = selectionText === null ? points.length - 1 : reportedIndex + direction;
    if (index < 0 || index >= points.length) return;
    selectedIndex.set(index);
    reportSelection(index);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...createAdjustableProps(summary, selectionText ?? undefined, stepSelection)}>
        <TrendDrawing layout={layout} plot={plot} width={width} height={CHART_HEIGHT_PT} />
        <ScrubCursor plot={plot} positions={positions} selectedIndex={selectedIndex} />
      </View>
    </GestureDetector>
  );
}
