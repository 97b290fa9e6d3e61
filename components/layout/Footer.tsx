import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';

import { useBottomInset } from './useBottomInset';

const MIN_BOTTOM_PADDING_PT = 10;

/** The bar that holds a screen's main actions. */
export function Footer({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  const paddingBottom = Math.max(useBottomInset(), MIN_BOTTOM_PADDING_PT);
  return (
    <View
      className={mergeClasses('gap-2 border-t border-border bg-card px-4 pt-2.5', className)}
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}
