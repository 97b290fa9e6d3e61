import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { type Tone, TONES } from './tones';

const VARIANTS = {
  square: { shapeClasses: 'size-8 rounded-lg', iconSizePt: 17 },
  small: { shapeClasses: 'size-9 rounded-full', iconSizePt: 18 },
  medium: { shapeClasses: 'size-[46px] rounded-full', iconSizePt: 23 },
  large: { shapeClasses: 'size-16 rounded-full', iconSizePt: 28 },
  /** Covers the lower edge of the view above it. */
  overlapping: {
    shapeClasses: '-mt-7 size-14 rounded-full border-4 border-background',
    iconSizePt: 21,
  },
};

interface IconBadgeProps {
  icon: LucideIcon;
  variant: keyof typeof VARIANTS;
  tone?: Tone;
}

/** A decorative icon on a tinted background. */
export function IconBadge({ icon, variant, tone = 'accent' }: IconBadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  const { shapeClasses, iconSizePt } = VARIANTS[variant];
  return (
    <View className={mergeClasses('items-center justify-center', shapeClasses, backgroundClass)}>
      <Icon icon={icon} color={color} size={iconSizePt} />
    </View>
  );
}
