import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { EcgGrid } from '@/components/charts/EcgGrid';
import { LeftToRight } from '@/components/ui/Direction';
import { mergeClasses } from '@/components/ui/mergeClasses';

const VIEW_BOX_WIDTH = 340;
const VIEW_BOX_HEIGHT = 216;
/** The grid extends this far past the view box, so that it fills a frame of any proportions. */
const GRID_OVERFLOW = 315;

interface IllustrationFrameProps {
  /** Replaces the default size, which fills the parent. */
  className?: string;
  children: ReactNode;
}

/** A decorative card of ECG paper. `children` are SVG elements in a 340 × 216 view box. */
export function IllustrationFrame({
  className = 'flex-1',
  children,
}: IllustrationFrameProps): ReactElement {
  return (
    <LeftToRight
      aria-hidden
      className={mergeClasses(
        'overflow-hidden rounded-3xl border border-border bg-card',
        className,
      )}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <G transform={`translate(${-GRID_OVERFLOW} ${-GRID_OVERFLOW})`}>
          <EcgGrid
            width={VIEW_BOX_WIDTH + 2 * GRID_OVERFLOW}
            height={VIEW_BOX_HEIGHT + 2 * GRID_OVERFLOW}
            pointsPerMm={9}
          />
        </G>
        {children}
      </Svg>
    </LeftToRight>
  );
}
