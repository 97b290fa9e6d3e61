import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildEcgGridPaths } from '@/lib/charts/ecgGrid';
import { useThemeColors } from '@/lib/theme/useThemeColors';

interface EcgGridProps {
  width: number;
  height: number;
  pointsPerMm: number;
}

/** The 1 mm and 5 mm lines of ECG paper, from the origin of the enclosing `Svg` or `G`. */
export function EcgGrid({ width, height, pointsPerMm }: EcgGridProps): ReactElement {
  const colors = useThemeColors();
  const { minorPath, majorPath } = buildEcgGridPaths({
    widthMm: width / pointsPerMm,
    heightMm: height / pointsPerMm,
    unitsPerMm: pointsPerMm,
  });
  return (
    <>
      <Path d={minorPath} fill="none" stroke={colors.gridMinor} strokeWidth={1} />
      <Path d={majorPath} fill="none" stroke={colors.gridMajor} strokeWidth={1} />
    </>
  );
}
