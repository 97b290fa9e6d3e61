import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { DatePickerProps } from '@/types/device';

import { ListRow } from './ListRow';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

interface DateRowProps extends Pick<
  DatePickerProps,
  'value' | 'onChange' | 'minimumDate' | 'maximumDate'
> {
  title: string;
  /** Shown instead of `value` while no date has been chosen. */
  placeholder?: string;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** A list row that shows a date and opens the platform's date picker. */
export function DateRow({
  title,
  placeholder,
  isOpen,
  onOpenChange,
  ...pickerProps
}: DateRowProps): ReactElement {
  const { DatePicker } = useDependencies();
  const { formatDate, locale } = useLocalizer();
  return (
    <>
      <ListRow
        title={title}
        hasChevron={false}
        onPress={() => onOpenChange(!isOpen)}
        value={
          <View
            className={mergeClasses(
              'rounded-lg px-3 py-1.5',
              isOpen ? 'bg-accent-tint' : 'bg-muted',
            )}
          >
            <Text
              className={mergeClasses(
                placeholder && 'text-muted-foreground',
                isOpen && 'text-accent',
              )}
            >
              {placeholder ?? formatDate(pickerProps.value.getTime(), 'date')}
            </Text>
          </View>
        }
      />
      {isOpen && (
        <View className="items-center">
          <DatePicker
            {...pickerProps}
            locale={locale}
            accessibilityLabel={title}
            onClose={() => onOpenChange(false)}
          />
        </View>
      )}
    </>
  );
}
