import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '@/lib/theme/colors';
import { LOGO } from '@/lib/theme/logo';

/** The mark inside an `Svg`. It is `LOGO.size` units wide before `transform`. */
export function LogoMark({ transform }: { transform?: string }): ReactElement {
  return (
    <G transform={transform} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Rect
        width={LOGO.size}
        height={LOGO.size}
        rx={LOGO.cornerRadius}
        fill={LIGHT_COLORS.primary}
      />
      <Path d={LOGO.tracePath} stroke={LIGHT_COLORS.primaryForeground} strokeWidth={2} />
      <Path d={LOGO.spanPath} stroke={LOGO.spanColor} strokeWidth={1.5} />
    </G>
  );
}
