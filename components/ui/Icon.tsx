import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ColorToken } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';

export interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  /** Mirrors the icon in right-to-left languages, as a back or forward arrow needs. */
  isDirectional?: boolean;
}

const MIRRORED: ViewStyle = { transform: [{ scaleX: -1 }] };

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  isDirectional,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  const { isRtl } = useLocalizer();
  return (
    <View aria-hidden className="pointer-events-none" style={isDirectional && isRtl && MIRRORED}>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
