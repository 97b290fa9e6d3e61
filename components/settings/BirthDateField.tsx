import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { DateRow } from '@/components/ui/DateRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { parseCalendarDate } from '@/lib/i18n/parseCalendarDate';

const INITIAL_DATE = '1980-01-01';
const EARLIEST_DATE = '1900-01-01';

interface BirthDateFieldProps {
  /** Calendar date as `yyyy-MM-dd`. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function BirthDateField({ value, onChange }: BirthDateFieldProps): ReactElement {
  const { t } = useLocalizer();
  const { getNow } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);

  function handleOpenChange(shouldOpen: boolean): void {
    Keyboard.dismiss();
    setIsOpen(shouldOpen);
  }

  function clearDate(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <ListSection>
      <DateRow
        title={t('settings.profile.dateOfBirth')}
        placeholder={value === null ? t('settings.profile.notSet') : undefined}
        value={parseCalendarDate(value ?? INITIAL_DATE)}
        minimumDate={parseCalendarDate(EARLIEST_DATE)}
        maximumDate={endOfDay(getNow())}
        onChange={(date) => onChange(formatISO(date, { representation: 'date' }))}
        isOpen={isOpen}
        onOpenChange={handleOpenChange}
      />
      {value !== null && (
        <ListRow
          title={t('settings.profile.clearDateOfBirth')}
          isDestructive
          hasChevron={false}
          onPress={clearDate}
        />
      )}
    </ListSection>
  );
}
