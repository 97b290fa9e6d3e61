import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: Tone;
  className?: string;
  /** An action below the message. */
  children?: ReactNode;
}

/** A tinted message inside a screen's content. */
export function Notice({
  icon,
  message,
  title,
  tone = 'neutral',
  className,
  children,
}: NoticeProps): ReactElement {
  const { backgroundClass, textClass, color } = TONES[tone];
  return (
    <View className={mergeClasses('gap-3 rounded-xl p-3', backgroundClass, className)}>
      <View
        accessible
        role={tone === 'destructive' ? 'alert' : undefined}
        className="flex-row gap-2.5"
      >
        <Icon icon={icon} color={color} size={18} />
        <View className="flex-1 gap-0.5">
          {title && (
            <Text className={mergeClasses('font-semibold text-secondary', textClass)}>{title}</Text>
          )}
          <Text className={mergeClasses('text-secondary', textClass)}>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
