import { range } from 'd3-array';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';

import { LeftToRight } from '@/components/ui/Direction';
import { INTERVAL_LANES, layoutSignalAnnotations } from '@/lib/charts/signalAnnotations';
import { type SignalPaper, TILE_WIDTH_PT } from '@/lib/charts/signalPaper';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Analysis, EcgSignal } from '@/types/analysis';

import { LaneNames } from './LaneNames';
import { SignalTile } from './SignalTile';
import { LANES_PADDING_PT, useLabelMetrics } from './useLabelMetrics';
import type { SignalScroll } from './useSignalScroll';

interface SignalStripProps {
  signal: EcgSignal;
  analysis: Analysis;
  paper: SignalPaper;
  scroll: SignalScroll;
}

/** In viewport widths. Each mounted tile holds a bitmap of about 4 MB. */
const RENDER_WINDOW_SIZE = 5;

function getTileLayout(
  _: unknown,
  index: number,
): { length: number; offset: number; index: number } {
  return { length: TILE_WIDTH_PT, offset: index * TILE_WIDTH_PT, index };
}

/** The calibrated trace and its labels, from edge to edge of the screen. */
export function SignalStrip({ signal, analysis, paper, scroll }: SignalStripProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { listRef, offsetX, initialOffsetX, viewportWidth } = scroll;
  const { sampleRateHz } = signal;
  const { pointsPerSecond } = paper;
  const metrics = useLabelMetrics();
  const annotations = useMemo(
    () => layoutSignalAnnotations(analysis, { ...metrics, sampleRateHz, pointsPerSecond }),
    [analysis, metrics, sampleRateHz, pointsPerSecond],
  );
  const handleScroll = useAnimatedScrollHandler((event) => offsetX.set(event.contentOffset.x));

  const hasLanes = analysis.quality !== 'unreadable';
  const lanesHeight = INTERVAL_LANES.length * metrics.laneHeight + 2 * LANES_PADDING_PT;
  const height = paper.height + (hasLanes ? lanesHeight : 0);
  const duration = formatNumber(paper.durationS);
  return (
    <LeftToRight className="-mx-4 border-y border-border bg-card">
      <View accessible role="img" aria-label={t('detail.signal.summary', { duration })}>
        <Animated.FlatList
          ref={listRef}
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          style={{ height }}
          data={range(paper.tileCount)}
          keyExtractor={String}
          getItemLayout={getTileLayout}
          initialScrollIndex={initialOffsetX / TILE_WIDTH_PT}
          initialNumToRender={Math.ceil(viewportWidth / TILE_WIDTH_PT)}
          maxToRenderPerBatch={2}
          windowSize={RENDER_WINDOW_SIZE}
          onScroll={handleScroll}
          renderItem={({ item: tileIndex }) => (
            <SignalTile
              tileIndex={tileIndex}
              height={height}
              signal={signal}
              paper={paper}
              annotations={annotations}
              metrics={metrics}
            />
          )}
        />
      </View>
      {hasLanes && <LaneNames analysis={analysis} metrics={metrics} />}
    </LeftToRight>
  );
}
