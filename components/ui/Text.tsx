import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { mergeClasses } from './mergeClasses';

export const MAX_FONT_SCALE = 2;

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

/** React Native mirrors `text-left` in a right-to-left layout, so it means "start". */
export function Text({ className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses('text-left font-normal text-body text-foreground', className)}
      style={[TABULAR_FIGURES, style]}
      {...props}
    />
  );
}
