import type { ComponentProps, ReactElement, Ref } from 'react';
import { TextInput } from 'react-native';

import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { mergeClasses } from './mergeClasses';
import { MAX_FONT_SCALE } from './Text';

export type InputProps = ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> };

/** A borderless text input. It sets no line height, which would shift a single line on iOS. */
export function Input({ className, ...props }: InputProps): ReactElement {
  const colors = useThemeColors();
  const { isRtl } = useLocalizer();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedForeground}
      selectionColor={colors.accent}
      textAlign={isRtl ? 'right' : 'left'}
      className={mergeClasses(
        'min-h-11 min-w-0 flex-1 font-normal text-[16px] text-foreground outline-none',
        className,
      )}
      {...props}
    />
  );
}
