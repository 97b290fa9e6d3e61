import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useDeletedRecordings } from '@/lib/hooks/useRecordings';
import { findLanguage } from '@/lib/i18n/languages';

export function GeneralSection(): ReactElement {
  const { t, formatNumber, language } = useLocalizer();
  const deletedCount = useDeletedRecordings().data?.length ?? 0;
  return (
    <ListSection title={t('settings.sections.general')}>
      <ListRow
        icon={UserRound}
        title={t('settings.profile.title')}
        onPress={() => router.navigate('/settings/profile')}
      />
      <ListRow
        icon={Languages}
        title={t('settings.language.title')}
        value={findLanguage(language)?.nativeName}
        onPress={() => router.navigate('/settings/language')}
      />
      <ListRow
        icon={Trash}
        title={t('settings.deleted.title')}
        value={deletedCount > 0 ? formatNumber(deletedCount) : undefined}
        onPress={() => router.navigate('/settings/deleted')}
      />
    </ListSection>
  );
}
