import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '@/lib/theme/colors';
import { LOGO } from '@/lib/theme/logo';

import { LeftToRight } from './Direction';
import { Text } from './Text';

const MARK_SIZE_PT = 24;

/** The mark and the product name, which is the same in every language. */
export function Logo(): ReactElement {
  return (
    <LeftToRight accessible role="heading" className="flex-row items-center gap-2">
      <Svg
        width={MARK_SIZE_PT}
        height={MARK_SIZE_PT}
        viewBox={LOGO.viewBox}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect width="100%" height="100%" rx={LOGO.cornerRadius} fill={LIGHT_COLORS.primary} />
        <Path d={LOGO.tracePath} stroke={LIGHT_COLORS.primaryForeground} strokeWidth={2} />
        <Path d={LOGO.spanPath} stroke={LOGO.spanColor} strokeWidth={1.5} />
      </Svg>
      <Text
        allowFontScaling={false}
        className="font-bold text-[20px] leading-[26px] tracking-[-0.5px]"
      >
        Beatspan
      </Text>
    </LeftToRight>
  );
}
