import { type ReactElement, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { DirectionContext } from './Direction';
import { mergeClasses } from './mergeClasses';

export const MAX_FONT_SCALE = 2;

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

/** By default, iOS takes the direction from the first letter, which can be that of "QTc". */
const RIGHT_TO_LEFT: TextStyle = { writingDirection: 'rtl' };

/** Inter's tabular figures also widen the hyphen, which pulls a word such as "EKG-PDF" apart. */
function hasHyphen(children: ReactNode): boolean {
  return typeof children === 'string' && children.includes('-');
}

/** React Native mirrors `text-left` in a right-to-left layout, so it means "start". */
export function Text({ className, style, ...props }: TextProps): ReactElement {
  const isRtl = use(DirectionContext) === 'rtl';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses('text-left font-normal text-body text-foreground', className)}
      style={[!hasHyphen(props.children) && TABULAR_FIGURES, isRtl && RIGHT_TO_LEFT, style]}
      {...props}
    />
  );
}
