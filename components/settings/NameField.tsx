import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MAX_NAME_LENGTH } from '@/lib/services/personalDetailsSchema';

interface NameFieldProps {
  value: string | null;
  isTooLong: boolean;
  onChange: (value: string | null) => void;
}

export function NameField({ value, isTooLong, onChange }: NameFieldProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const maxLength = formatNumber(MAX_NAME_LENGTH);
  return (
    <TextField
      label={t('settings.profile.name')}
      placeholder={t('settings.profile.notSet')}
      value={value ?? ''}
      onChangeText={(text) => onChange(text || null)}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      errorMessage={isTooLong ? t('settings.profile.nameTooLong', { maxLength }) : undefined}
      accessory={
        value !== null && (
          <IconButton
            icon={CircleX}
            color="mutedForeground"
            size={18}
            label={t('settings.profile.clearName')}
            onPress={() => onChange(null)}
          />
        )
      }
    />
  );
}
