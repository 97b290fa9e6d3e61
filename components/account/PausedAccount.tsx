import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import { grantUploadConsent } from '@/lib/services/backup/syncBackup';
import type { PausedAccountStatus } from '@/types/account';

import { AccountSection } from './AccountSection';

export function PausedAccount({ status }: { status: PausedAccountStatus }): ReactElement {
  const { t } = useLocalizer();
  const consent = useServiceMutation(grantUploadConsent);
  const { state, email } = status;
  return (
    <ScrollContent>
      {state === 'locked' ? (
        <SummaryCard
          icon={LockKeyhole}
          tone="warning"
          title={t('account.status.paused')}
          body={t('account.locked.body')}
        >
          <Button
            label={t('account.locked.action')}
            onPress={() => router.push({ pathname: '/account/sign-in', params: { email } })}
          />
        </SummaryCard>
      ) : (
        <SummaryCard
          icon={UsersRound}
          tone="warning"
          title={t('account.consent.title')}
          body={t('account.consent.body', { email })}
        >
          <Button
            label={t('account.consent.action')}
            isBusy={consent.isPending}
            onPress={consent.mutate}
          />
        </SummaryCard>
      )}
      <AccountSection email={email} />
    </ScrollContent>
  );
}
