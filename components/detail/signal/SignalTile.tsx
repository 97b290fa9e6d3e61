import { memo, type ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { EcgGrid } from '@/components/charts/EcgGrid';
import { Trace } from '@/components/charts/Trace';
import { WaveShading } from '@/components/charts/WaveShading';
import { selectAnnotations, type SignalAnnotations } from '@/lib/charts/signalAnnotations';
import {
  buildCalibrationPath,
  buildTilePath,
  getTileX,
  RR_LANE_HEIGHT_PT,
  type SignalPaper,
  TILE_WIDTH_PT,
} from '@/lib/charts/signalPaper';
import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { EcgSignal } from '@/types/analysis';

import { LaneBar, RrBracket } from './SignalLabels';
import type { LabelMetrics } from './useLabelMetrics';

interface SignalTileProps {
  tileIndex: number;
  height: number;
  signal: EcgSignal;
  paper: SignalPaper;
  annotations: SignalAnnotations;
  metrics: LabelMetrics;
}

const DIMMING_OPACITY = 0.58;

/** An annotation that crosses the edge of a tile is drawn by both tiles, and each clips it. */
export const SignalTile = memo(function SignalTile({
  tileIndex,
  height,
  signal,
  paper,
  annotations,
  metrics,
}: SignalTileProps): ReactElement {
  const colors = useThemeColors();
  const x = getTileX(paper, tileIndex);
  const width = Math.min(TILE_WIDTH_PT, Math.ceil(paper.width - tileIndex * TILE_WIDTH_PT));
  const visible = selectAnnotations(annotations, { x, width });
  const paperTransform = `translate(${-x} 0)`;
  return (
    <Svg width={width} height={height}>
      <EcgGrid width={width} height={paper.height} pointsPerMm={paper.pointsPerMm} />
      <G transform={paperTransform}>
        <WaveShading
          spans={visible.waves}
          y={RR_LANE_HEIGHT_PT}
          height={paper.height - RR_LANE_HEIGHT_PT}
        />
      </G>
      {tileIndex === 0 && (
        <Trace path={buildCalibrationPath(paper)} color="mutedForeground" strokeWidth={1.2} />
      )}
      <Trace path={buildTilePath(signal, paper, tileIndex)} strokeWidth={1.6} />
      <G transform={paperTransform}>
        {visible.excludedBeats.map((span) => (
          <Rect
            key={span.x}
            {...span}
            height={paper.height}
            fill={colors.card}
            fillOpacity={DIMMING_OPACITY}
          />
        ))}
        {visible.rrLabels.map((label) => (
          <RrBracket key={label.x} label={label} metrics={metrics} />
        ))}
        {visible.laneLabels.map((label) => (
          <LaneBar
            key={`${label.lane}:${label.x}`}
            label={label}
            lanesY={paper.height}
            metrics={metrics}
          />
        ))}
      </G>
    </Svg>
  );
});
