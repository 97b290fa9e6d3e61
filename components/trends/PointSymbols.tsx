import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import type { PointPaths } from '@/lib/charts/trendPoints';
import type { ThemeColors } from '@/lib/theme/colors';

export type SymbolKind = keyof PointPaths;

interface PointSymbolsProps {
  kind: SymbolKind;
  path: string;
  colors: ThemeColors;
  opacity?: number;
}

/** Every symbol of one kind, as a single path. */
export function PointSymbols({ kind, path, colors, opacity }: PointSymbolsProps): ReactElement {
  const styles: Record<SymbolKind, PathProps> = {
    reading: { fill: colors.accent },
    noisy: { fill: colors.card, stroke: colors.accent, strokeWidth: 1.25 },
    outOfRange: { fill: colors.destructive },
    noisyOutOfRange: { fill: colors.card, stroke: colors.destructive, strokeWidth: 1.25 },
    edited: { fill: 'none', stroke: colors.mutedForeground, strokeWidth: 1 },
  };
  return <Path d={path} fillOpacity={opacity} {...styles[kind]} />;
}
