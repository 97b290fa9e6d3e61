import { createContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Localizer } from '@/lib/i18n/localizer';

import { useRequiredContext } from './useRequiredContext';

export const LocalizerContext = createContext<Omit<Localizer, 't'> | null>(null);

/** Returns `t` and the number and date formatters of the app's language. */
export function useLocalizer(): Localizer {
  const localizer = useRequiredContext(LocalizerContext, 'LocalizerContext');
  const { t } = useTranslation();
  return useMemo(() => ({ ...localizer, t }), [localizer, t]);
}
