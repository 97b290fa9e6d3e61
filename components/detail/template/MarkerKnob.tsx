import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { HANDLE_ROW_HEIGHT_PT, HANDLE_WIDTH_PT } from '@/lib/charts/templateEditor';
import { useThemeColors } from '@/lib/theme/useThemeColors';

export const KNOB_CENTER_Y_PT = 29;

const KNOB_RADIUS_PT = 13;
const HALO_RADIUS_PT = 20;
const GRIP_PATH = 'M-2.5,-4v8M2.5,-4v8';

export function MarkerKnob({
  color,
  isSelected,
}: {
  color: string;
  isSelected: boolean;
}): ReactElement {
  const { card } = useThemeColors();
  return (
    <Svg width={HANDLE_WIDTH_PT} height={HANDLE_ROW_HEIGHT_PT}>
      <G transform={`translate(${HANDLE_WIDTH_PT / 2} ${KNOB_CENTER_Y_PT})`} strokeWidth={1.6}>
        {isSelected && <Circle r={HALO_RADIUS_PT} fill={color} fillOpacity={0.18} />}
        <Circle r={KNOB_RADIUS_PT} fill={isSelected ? color : card} stroke={color} />
        <Path d={GRIP_PATH} stroke={isSelected ? card : color} strokeLinecap="round" />
      </G>
    </Svg>
  );
}
