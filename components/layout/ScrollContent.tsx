import type { ComponentProps, ReactElement, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';

import { useBottomInset } from './useBottomInset';

interface ScrollContentProps extends ComponentProps<typeof ScrollView> {
  ref?: Ref<ScrollView>;
  /** A `Footer` keeps clear of the home bar, so the content above it does not have to. */
  isAboveFooter?: boolean;
}

/** Scrolling content with the standard gutter and gap. `className` styles the content. */
export function ScrollContent({
  className,
  isAboveFooter,
  children,
  ...props
}: ScrollContentProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    >
      <View className={mergeClasses('grow gap-3 p-4', className)}>{children}</View>
      {!isAboveFooter && <View style={{ height: bottomInset }} />}
    </ScrollView>
  );
}
