import { LocaleProvider } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LanguageDirection } from '@/components/ui/Direction';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { LocalizerContext } from '@/lib/hooks/useLocalizer';
import { usePreferences } from '@/lib/hooks/useSettings';
import { createDeviceLocalizer } from '@/lib/services/preferences';

/** Provides the selected language and its layout direction. */
export function LocalizerProvider({ children }: { children: ReactNode }): ReactElement | null {
  const dependencies = useDependencies();
  const { data: preferences, isPending } = usePreferences();
  const language = preferences?.language ?? null;
  const localizer = useMemo(
    () => (isPending ? null : createDeviceLocalizer(dependencies, language)),
    [dependencies, isPending, language],
  );

  if (!localizer) return null;
  return (
    <I18nextProvider i18n={localizer.i18n}>
      <LocalizerContext value={localizer}>
        <LocaleProvider direction={localizer.isRtl ? 'rtl' : 'ltr'}>
          <LanguageDirection className="flex-1 bg-background">{children}</LanguageDirection>
        </LocaleProvider>
      </LocalizerContext>
    </I18nextProvider>
  );
}
