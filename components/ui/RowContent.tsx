import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from './IconBadge';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export const ROW_CLASSES =
  'min-h-[52px] flex-row items-center gap-3 border-t border-border px-3.5 py-2';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

/** The icon and text of a list row. `children` follow the text, or wrap below it. */
export function RowContent({
  title,
  subtitle,
  icon,
  isDestructive,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <>
      {icon && (
        <IconBadge icon={icon} tone={isDestructive ? 'destructive' : 'accent'} variant="square" />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <Text className={mergeClasses('font-medium', isDestructive && 'text-destructive')}>
            {title}
          </Text>
          {subtitle && <Text className="text-secondary text-muted-foreground">{subtitle}</Text>}
        </View>
        {children}
      </View>
    </>
  );
}
