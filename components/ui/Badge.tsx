import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { backgroundClass, textClass, color } = TONES[tone];
  return (
    <View
      className={mergeClasses(
        'max-w-full shrink flex-row items-center gap-1 rounded-xl px-2 py-0.5',
        backgroundClass,
        className,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text className={mergeClasses('shrink font-semibold text-caption', textClass)}>{label}</Text>
    </View>
  );
}
