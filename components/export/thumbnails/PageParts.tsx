import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/ChartLabel';
import { LeftToRight } from '@/components/ui/Direction';
import { LogoMark } from '@/components/ui/LogoMark';
import { layoutBeatThumbnail } from '@/lib/charts/beatThumbnail';
import { buildEcgGridPaths } from '@/lib/charts/ecgGrid';
import type { Rectangle } from '@/lib/charts/geometry';
import { LIGHT_COLORS } from '@/lib/theme/colors';
import { LOGO } from '@/lib/theme/logo';
import type { Analysis } from '@/types/analysis';

// Paper is white in both themes, so a thumbnail uses the light colours. Lengths are in page units.

export const SHORT_EDGE = 300;
const LONG_EDGE = 425;
export const MARGIN = 22;

const PORTRAIT = { width: SHORT_EDGE, height: LONG_EDGE, scale: 0.32 };
const LANDSCAPE = { width: LONG_EDGE, height: SHORT_EDGE, scale: 0.28 };
const NARROW_WINDOW_WIDTH_PT = 360;
const NARROW_WINDOW_SCALE = 0.7;
const GRID_UNITS_PER_MM = 2;
const SHADOW: ViewStyle = { borderRadius: 3, boxShadow: `0 3px 10px ${LIGHT_COLORS.scrim}26` };

interface PageProps {
  isLandscape?: boolean;
  title?: string;
  children: ReactNode;
}

export function Page({ isLandscape = false, title, children }: PageProps): ReactElement {
  const { width, height, scale } = isLandscape ? LANDSCAPE : PORTRAIT;
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH_PT;
  const pointsPerUnit = isNarrow ? scale * NARROW_WINDOW_SCALE : scale;
  return (
    <LeftToRight aria-hidden style={SHADOW}>
      <Svg
        width={width * pointsPerUnit}
        height={height * pointsPerUnit}
        viewBox={`0 0 ${width} ${height}`}
        fill="none"
      >
        <Rect width={width} height={height} rx={10} fill={LIGHT_COLORS.card} />
        <LogoMark transform={`translate(${width - MARGIN - LOGO.size / 2} 20) scale(0.5)`} />
        {children}
      </Svg>
      {title && (
        <ChartLabel
          className="font-bold"
          style={{
            left: MARGIN * pointsPerUnit,
            right: (MARGIN + 20) * pointsPerUnit,
            top: 19 * pointsPerUnit,
            fontSize: 15 * pointsPerUnit,
            color: LIGHT_COLORS.foreground,
          }}
        >
          {title}
        </ChartLabel>
      )}
    </LeftToRight>
  );
}

interface TextBarsProps {
  xs: number[];
  ys: number[];
  /** The rows take these in turn. */
  widths: number[];
  isStrong?: boolean;
}

/** A grid of bars that stands for text too small to read. */
export function TextBars({ xs, ys, widths, isStrong = false }: TextBarsProps): ReactElement {
  const bars = ys.flatMap((y, row) =>
    xs.map((x) => `M${x + 2},${y}h${widths[row % widths.length]}`),
  );
  return (
    <Path
      d={bars.join('')}
      stroke={LIGHT_COLORS.foreground}
      strokeOpacity={isStrong ? 0.65 : 0.22}
      strokeWidth={isStrong ? 4.5 : 3.5}
      strokeLinecap="round"
    />
  );
}

/** `tracePath` is relative to the top left corner of `frame`. */
export function EcgPanel({
  frame,
  tracePath,
}: {
  frame: Rectangle;
  tracePath: string;
}): ReactElement {
  const { x, y, width, height } = frame;
  const { majorPath } = buildEcgGridPaths({
    widthMm: width / GRID_UNITS_PER_MM,
    heightMm: height / GRID_UNITS_PER_MM,
    unitsPerMm: GRID_UNITS_PER_MM,
  });
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={width} height={height} fill={LIGHT_COLORS.destructiveTint} fillOpacity={0.5} />
      <Path d={majorPath} stroke={LIGHT_COLORS.destructive} strokeOpacity={0.18} />
      <Path
        d={tracePath}
        stroke={LIGHT_COLORS.foreground}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </G>
  );
}

export function BeatPanel({ frame, beat }: { frame: Rectangle; beat: Analysis }): ReactElement {
  const { path } = layoutBeatThumbnail(beat, frame.width, frame.height);
  return <EcgPanel frame={frame} tracePath={path} />;
}
