import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ColorToken } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';

interface TraceProps {
  path: string;
  color?: ColorToken;
  strokeWidth?: number;
  opacity?: number;
}

/** A line with round joins inside an `Svg`. */
export function Trace({
  path,
  color = 'foreground',
  strokeWidth = 2,
  opacity = 1,
}: TraceProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={strokeWidth}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
