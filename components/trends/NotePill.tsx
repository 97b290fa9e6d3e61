import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { useThemeColors } from '@/lib/theme/useThemeColors';

export const NOTE_PILL_SIZE_PT = 16;

interface NotePillProps {
  centerX: number;
  width?: number;
  label: string;
}

/** The number of a note, inside an `Svg`. */
export function NotePill({
  centerX,
  width = NOTE_PILL_SIZE_PT,
  label,
}: NotePillProps): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      <Rect
        x={centerX - width / 2}
        width={width}
        height={NOTE_PILL_SIZE_PT}
        rx={NOTE_PILL_SIZE_PT / 2}
        fill={colors.foreground}
      />
      <ChartText x={centerX} y={11.5} textAnchor="middle" fontSize={10} weight="bold" color="card">
        {label}
      </ChartText>
    </>
  );
}
