import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MIN_PASSWORD_LENGTH } from '@/lib/services/account/credentials';

import { FormField } from './FormField';

interface PasswordFieldProps {
  /** Shows the length rule and lets the phone suggest a password. */
  isNew?: boolean;
  /** Without it, the return key only closes the keyboard. */
  onSubmit?: () => void;
}

export function PasswordField({ isNew, onSubmit }: PasswordFieldProps): ReactElement {
  const { t } = useLocalizer();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      name="password"
      label={t('account.fields.password')}
      hint={
        isNew ? t('account.fields.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined
      }
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      returnKeyType={onSubmit ? 'go' : 'done'}
      onSubmitEditing={() => onSubmit?.()}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="mutedForeground"
          size={20}
          className="me-1"
          label={t(isVisible ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
