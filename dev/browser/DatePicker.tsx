import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '@/types/device';

const INPUT_STYLE: CSSProperties = {
  colorScheme: 'light dark',
  fontSize: 16,
  margin: 12,
  padding: 8,
};

function formatInputValue(date: Date | undefined): string | undefined {
  return date && formatISO(date, { representation: 'date' });
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={props.accessibilityLabel}
      defaultValue={formatInputValue(props.value)}
      min={formatInputValue(props.minimumDate)}
      max={formatInputValue(props.maximumDate)}
      style={INPUT_STYLE}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) props.onChange(parseISO(target.value));
      }}
    />
  );
}
