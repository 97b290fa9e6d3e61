import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  tone?: Tone;
  /** A drawing that the icon overlaps. */
  illustration?: ReactElement;
  /** The buttons. */
  children?: ReactNode;
}

/** Fills the free space with an explanation and what to do next. */
export function EmptyState({
  icon,
  title,
  body,
  tone = 'accent',
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className="grow items-center justify-center px-3 py-6">
      {illustration}
      <View
        className={mergeClasses(
          'size-16 items-center justify-center rounded-full',
          backgroundClass,
          illustration && '-mt-7 size-14 border-4 border-background',
        )}
      >
        <Icon icon={icon} color={color} size={illustration ? 21 : 28} />
      </View>
      <Text role="heading" className="mt-3 max-w-[300px] text-center font-bold text-headline">
        {title}
      </Text>
      {body && <Text className="mt-2 text-center text-muted-foreground">{body}</Text>}
      {children && <View className="mt-5 gap-2.5 self-stretch">{children}</View>}
    </View>
  );
}
