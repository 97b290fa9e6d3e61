import { createContext } from 'react';

import type { Localizer } from '@/lib/i18n/localizer';

import { useRequiredContext } from './useRequiredContext';

export const LocalizerContext = createContext<Localizer | null>(null);

/** Returns `t` and the number and date formatters of the app's language. */
export function useLocalizer(): Localizer {
  return useRequiredContext(LocalizerContext, 'LocalizerContext');
}
