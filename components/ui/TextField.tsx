import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  errorMessage,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="gap-1.5">
      <Text aria-hidden className="font-medium text-secondary">
        {label}
      </Text>
      <View
        className={mergeClasses(
          'min-h-[50px] flex-row items-center rounded-xl border border-border bg-card',
          isFocused && 'border-accent',
          errorMessage && 'border-destructive',
        )}
      >
        <Input
          aria-label={label}
          className="px-3.5"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage && <FieldError message={errorMessage} />}
      {!errorMessage && hint && (
        <Text className="text-secondary text-muted-foreground">{hint}</Text>
      )}
    </View>
  );
}
