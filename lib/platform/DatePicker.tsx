import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { DatePickerProps } from '@/types/device';

/** Opens the dialog once, because `DateTimePicker` resets the selection on each render. */
function DateDialog({ value, minimumDate, maximumDate, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value,
      minimumDate,
      maximumDate,
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** An inline calendar on iOS. On Android it is a dialog that opens when this component mounts. */
export function DatePicker({ onChange, onClose, ...pickerProps }: DatePickerProps): ReactElement {
  const colors = useThemeColors();
  if (Platform.OS === 'android') {
    return <DateDialog {...pickerProps} onChange={onChange} onClose={onClose} />;
  }
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      display="inline"
      accentColor={colors.accent}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onClose}
    />
  );
}
