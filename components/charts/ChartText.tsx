import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import type { ColorToken } from '@/lib/theme/colors';
import { FONT_FAMILIES } from '@/lib/theme/typography';
import { useThemeColors } from '@/lib/theme/useThemeColors';

interface ChartTextProps extends TextProps {
  color?: ColorToken;
  weight?: keyof typeof FONT_FAMILIES;
  children: string;
}

/** A number, a unit or a Latin abbreviation inside an `Svg`. Words need `ChartLabel`. */
export function ChartText({
  color = 'mutedForeground',
  weight = 'normal',
  ...props
}: ChartTextProps): ReactElement {
  const colors = useThemeColors();
  return <Text fill={colors[color]} fontFamily={FONT_FAMILIES[weight]} fontSize={11} {...props} />;
}
