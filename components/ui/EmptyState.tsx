import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { Tone } from './tones';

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
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-3 py-6">
      {illustration}
      <IconBadge icon={icon} tone={tone} variant={illustration ? 'overlapping' : 'large'} />
      <Text role="heading" className="mt-3 max-w-[300px] text-center font-bold text-headline">
        {title}
      </Text>
      {body && <Text className="mt-2 text-center text-muted-foreground">{body}</Text>}
      {children && <View className="mt-5 gap-2.5 self-stretch">{children}</View>}
    </View>
  );
}
