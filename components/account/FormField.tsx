import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { type FieldErrorKey, MIN_PASSWORD_LENGTH } from '@/lib/services/account/credentials';

interface FormFieldProps extends TextFieldProps {
  name: 'email' | 'password' | 'recoveryCode';
}

/** A field of the enclosing `FormProvider`, whose schema comes from `credentials.ts`. */
export function FormField({ name, ...props }: FormFieldProps): ReactElement {
  const { t } = useLocalizer();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const errorKey = fieldState.error?.message as FieldErrorKey | undefined;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={
        errorKey && t(`account.fieldErrors.${errorKey}`, { minLength: MIN_PASSWORD_LENGTH })
      }
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
