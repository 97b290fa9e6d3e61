import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { Pressable, type TextInput, useWindowDimensions } from 'react-native';

import { Input } from '@/components/ui/Input';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Fits three digits at the default text size. */
const INPUT_WIDTH_PT = 42;

interface LimitFieldProps {
  ref: RefCallBack;
  label: string;
  accessibilityLabel: string;
  value: string;
  isInvalid: boolean;
  isMuted: boolean;
  onChange: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** A limit in ms. A press anywhere inside the border focuses its input. */
export function LimitField({
  ref,
  label,
  accessibilityLabel,
  value,
  isInvalid,
  isMuted,
  onChange,
  onFocusChange,
}: LimitFieldProps): ReactElement {
  const { t, isRtl } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const textAlign = isRtl ? 'left' : 'right';
  useImperativeHandle(ref, () => inputRef.current);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      className={mergeClasses(
        'min-w-[48%] grow flex-row items-center gap-1 rounded-xl border border-border px-3',
        isFocused && 'border-accent',
        isInvalid && 'border-destructive',
      )}
    >
      <Text aria-hidden className="text-secondary text-muted-foreground">
        {label}
      </Text>
      <Input
        ref={inputRef}
        aria-label={accessibilityLabel}
        value={value}
        onChangeText={onChange}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        inputMode="numeric"
        // The iOS number pad has no return key. This label adds a button above it.
        inputAccessoryViewButtonLabel={t('common.done')}
        selectTextOnFocus
        textAlign={textAlign}
        // With `grow`, Yoga would measure the field at the row's full width and reserve a second row.
        className={mergeClasses(
          'ms-auto flex-none font-semibold text-[17px]',
          isMuted && 'text-muted-foreground',
        )}
        style={{ textAlign, width: INPUT_WIDTH_PT * Math.min(fontScale, MAX_FONT_SCALE) }}
      />
      <Text aria-hidden className="text-caption text-muted-foreground">
        {t('measures.units.ms')}
      </Text>
    </Pressable>
  );
}
