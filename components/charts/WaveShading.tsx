import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { WaveSpan } from '@/lib/charts/medianBeat';
import { type ColorToken, WAVE_SHADING_OPACITY } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { Wave } from '@/types/measures';

export const WAVE_COLORS: Record<Wave, { text: ColorToken; shading: ColorToken }> = {
  P: { text: 'pWave', shading: 'pWave' },
  QRS: { text: 'accent', shading: 'accent' },
  T: { text: 'tWave', shading: 'tWaveShading' },
};

interface WaveShadingProps {
  spans: readonly Pick<WaveSpan, 'wave' | 'x' | 'width'>[];
  y: number;
  height: number;
  cornerRadius?: number;
}

/** A tinted band behind each wave, inside an `Svg`. */
export function WaveShading({
  spans,
  y,
  height,
  cornerRadius = 0,
}: WaveShadingProps): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      {spans.map(({ wave, x, width }) => (
        <Rect
          key={`${wave}:${x}`}
          x={x}
          y={y}
          width={width}
          height={height}
          rx={cornerRadius}
          fill={colors[WAVE_COLORS[wave].shading]}
          fillOpacity={WAVE_SHADING_OPACITY}
        />
      ))}
    </>
  );
}
