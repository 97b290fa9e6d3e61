import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { DatePickerProps } from '@/types/device';

/** An inline calendar on iOS. On Android it is a dialog that opens when this component mounts. */
export function DatePicker({ onChange, onClose, ...pickerProps }: DatePickerProps): ReactElement {
  const colors = useThemeColors();
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      accentColor={colors.accent}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(date);
      }}
      onDismiss={onClose}
    />
  );
}
