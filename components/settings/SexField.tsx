import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { SEXES } from '@/lib/services/personalDetailsSchema';
import type { Sex } from '@/types/profile';

interface SexFieldProps {
  value: Sex | null;
  onChange: (value: Sex | null) => void;
}

export function SexField({ value, onChange }: SexFieldProps): ReactElement {
  const { t } = useLocalizer();
  const label = t('settings.profile.sex');
  return (
    <View className="gap-1.5">
      <Text className="font-medium text-secondary">{label}</Text>
      <SegmentedControl<Sex | 'notSet'>
        label={label}
        options={[
          ...SEXES.map((sex) => ({ value: sex, label: t(`settings.profile.sexes.${sex}`) })),
          { value: 'notSet', label: t('settings.profile.notSet') },
        ]}
        value={value ?? 'notSet'}
        onChange={(option) => onChange(option === 'notSet' ? null : option)}
      />
    </View>
  );
}
