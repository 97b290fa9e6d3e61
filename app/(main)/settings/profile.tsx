import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ProfileForm } from '@/components/settings/ProfileForm';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProfile } from '@/lib/hooks/useSettings';

export default function ProfileRoute(): ReactElement {
  const { t } = useLocalizer();
  const profile = useProfile();
  return (
    <Screen>
      <Header title={t('settings.profile.title')} />
      {profile.data ? (
        <ProfileForm details={profile.data} />
      ) : (
        <QueryFallback queries={[profile]} />
      )}
    </Screen>
  );
}
