import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';

/**
 * Translated text over an `Svg`. On Android, SVG text is drawn one character at a time from left
 * to right, which reverses Hebrew and Arabic and breaks the joins of Arabic.
 */
export function ChartLabel({ className, ...props }: TextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className={mergeClasses('absolute text-[11px] text-muted-foreground', className)}
      {...props}
    />
  );
}
