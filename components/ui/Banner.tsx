import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { OptionalPressable } from './OptionalPressable';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A full-width status line below the header. */
export function Banner({ icon, message, tone = 'warning', onPress }: BannerProps): ReactElement {
  const { backgroundClass, textClass, color } = TONES[tone];
  return (
    <OptionalPressable
      onPress={onPress}
      className={mergeClasses('flex-row items-center gap-2 px-4 py-2.5', backgroundClass)}
      pressableClassName="min-h-11 active:opacity-70"
    >
      <Icon icon={icon} color={color} size={16} />
      <Text className={mergeClasses('flex-1 font-medium text-secondary', textClass)}>
        {message}
      </Text>
      {onPress && <Icon icon={ChevronRight} color={color} size={16} isDirectional />}
    </OptionalPressable>
  );
}
