import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';

const FILL: ViewStyle = { flex: 1 };

/** The frame of a route: a `Header`, the content and an optional `Footer`, above the keyboard. */
export function Screen({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className={mergeClasses('flex-1 bg-background', className)}>
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
