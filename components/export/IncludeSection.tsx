import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';

import { LanguageList } from '@/components/settings/LanguageList';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProfile } from '@/lib/hooks/useSettings';
import { findLanguage } from '@/lib/i18n/languages';

import type { OptionsSectionProps } from './exportOptions';

export function IncludeSection({ options, onChange }: OptionsSectionProps): ReactElement {
  const { t } = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const profile = useProfile().data;
  const isProfileIncomplete = profile && !(profile.name && profile.dateOfBirth);
  const { privacy } = options;

  function selectLanguage(language: string): void {
    setIsSheetOpen(false);
    onChange({ language });
  }

  return (
    <ListSection title={t('export.include.title')} footer={t('export.include.footer')}>
      <SwitchRow
        title={t('export.include.personalDetails')}
        subtitle={t('export.include.personalDetailsHint')}
        checked={privacy.includePersonalDetails}
        onCheckedChange={(includePersonalDetails) =>
          onChange({ privacy: { ...privacy, includePersonalDetails } })
        }
      />
      {privacy.includePersonalDetails && isProfileIncomplete && (
        <ListRow
          icon={UserRound}
          title={t('export.include.completeProfile')}
          subtitle={t('export.include.completeProfileHint')}
          onPress={() => router.push('/settings/profile')}
        />
      )}
      <SwitchRow
        title={t('export.include.notes')}
        subtitle={t('export.include.notesHint')}
        checked={privacy.includeNotes}
        onCheckedChange={(includeNotes) => onChange({ privacy: { ...privacy, includeNotes } })}
      />
      <ListRow
        title={t('export.language')}
        value={findLanguage(options.language)?.nativeName}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title={t('export.language')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <LanguageList value={options.language} onChange={selectLanguage} />
      </Sheet>
    </ListSection>
  );
}
