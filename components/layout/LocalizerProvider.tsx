import { LocaleProvider } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LanguageDirection } from '@/components/ui/Direction';
import { useDeviceLocale } from '@/lib/hooks/useDeviceLocale';
import { LocalizerContext } from '@/lib/hooks/useLocalizer';
import { usePreferences } from '@/lib/hooks/useSettings';
import { createLocalizer } from '@/lib/i18n/localizer';
import { resolveLanguage } from '@/lib/i18n/resolveLanguage';

/** Provides the selected language and its layout direction. */
export function LocalizerProvider({ children }: { children: ReactNode }): ReactElement | null {
  const deviceLocale = useDeviceLocale();
  const { data: preferences, isPending } = usePreferences();
  const language = resolveLanguage(preferences?.language ?? null, deviceLocale.languageTags);
  const localizer = useMemo(
    () => (isPending ? null : createLocalizer(language, deviceLocale)),
    [deviceLocale, isPending, language],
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
