import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { type Tone, TONES } from '@/components/ui/tones';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconBadge({ icon, tone = 'accent', isLarge }: IconBadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={mergeClasses(
        'items-center justify-center rounded-full',
        isLarge ? 'size-16' : 'size-[46px]',
        backgroundClass,
      )}
    >
      <Icon icon={icon} color={color} size={isLarge ? 28 : 23} />
    </View>
  );
}
