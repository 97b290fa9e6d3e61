import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { LOGO } from '@/lib/theme/logo';

import { LeftToRight } from './Direction';
import { LogoMark } from './LogoMark';
import { Text } from './Text';

const MARK_SIZE_PT = 24;

/** The mark and the product name, which is the same in every language. */
export function Logo(): ReactElement {
  return (
    <LeftToRight accessible role="heading" className="flex-row items-center gap-2">
      <Svg width={MARK_SIZE_PT} height={MARK_SIZE_PT} viewBox={LOGO.viewBox}>
        <LogoMark />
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
