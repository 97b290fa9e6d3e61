import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { LanguageList } from '@/components/settings/LanguageList';
import { ListSection } from '@/components/ui/ListSection';
import { RadioRow } from '@/components/ui/RadioRow';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import { usePreferences } from '@/lib/hooks/useSettings';
import { findLanguage } from '@/lib/i18n/languages';
import { resolveLanguage } from '@/lib/i18n/resolveLanguage';
import { updatePreferences } from '@/lib/services/preferences';

export default function LanguageRoute(): ReactElement {
  const { t } = useLocalizer();
  const { getDeviceLocale } = useDependencies();
  const selectedCode = usePreferences().data?.language ?? null;
  const update = useServiceMutation(updatePreferences);
  const deviceLanguage = findLanguage(resolveLanguage(null, getDeviceLocale().languageTags));
  return (
    <Screen>
      <Header title={t('settings.language.title')} />
      <ScrollContent>
        <ListSection>
          <RadioRow
            icon={Smartphone}
            title={t('settings.language.system')}
            subtitle={deviceLanguage?.nativeName}
            isSelected={selectedCode === null}
            onSelect={() => update.mutate({ language: null })}
          />
        </ListSection>
        <LanguageList value={selectedCode} onChange={(language) => update.mutate({ language })} />
      </ScrollContent>
    </Screen>
  );
}
