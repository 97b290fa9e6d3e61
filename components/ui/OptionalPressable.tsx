import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from './mergeClasses';

interface OptionalPressableProps {
  onPress?: () => void;
  className: string;
  pressableClassName: string;
  children: ReactNode;
}

/** A button when it has `onPress`, and otherwise a view that screen readers read as one item. */
export function OptionalPressable({
  onPress,
  className,
  pressableClassName,
  children,
}: OptionalPressableProps): ReactElement {
  if (!onPress) {
    return (
      <View accessible className={className}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClasses(className, pressableClassName)}
    >
      {children}
    </Pressable>
  );
}
