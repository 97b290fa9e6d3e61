import type { ReactElement } from 'react';

import { ListSection } from '@/components/ui/ListSection';
import { RadioRow } from '@/components/ui/RadioRow';
import { LANGUAGES } from '@/lib/i18n/languages';

interface LanguageListProps {
  /** The selected language code. `null` selects no row. */
  value: string | null;
  onChange: (languageCode: string) => void;
}

/** A card with every language in its own name. The parent scrolls it. */
export function LanguageList({ value, onChange }: LanguageListProps): ReactElement {
  return (
    <ListSection>
      {LANGUAGES.map(({ code, nativeName }) => (
        <RadioRow
          key={code}
          title={nativeName}
          isSelected={code === value}
          onSelect={() => onChange(code)}
        />
      ))}
    </ListSection>
  );
}
