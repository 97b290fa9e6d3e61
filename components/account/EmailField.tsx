import type { ReactElement } from 'react';

import type { InputProps } from '@/components/ui/Input';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { FormField } from './FormField';

/** Password managers pair a password with the field that is marked as the user name. */
export function EmailField(props: InputProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <FormField
      name="email"
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="username"
      {...props}
    />
  );
}
