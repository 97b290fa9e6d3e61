import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ActiveAccountStatus } from '@/types/account';

import { AccountSection } from './AccountSection';
import { BackupStatusCard } from './BackupStatusCard';
import { useManualSync } from './useManualSync';

function openRecoveryCode(): void {
  router.push('/account/recovery-code');
}

export function ActiveAccount({ status }: { status: ActiveAccountStatus }): ReactElement {
  const { t } = useLocalizer();
  const restore = useManualSync({ repeatsRestore: true });
  const { damagedCount } = status.restore;
  return (
    <ScrollContent>
      {!status.hasRecoveryCode && (
        <Notice
          icon={KeyRound}
          tone="warning"
          title={t('account.recoveryCode.saveTitle')}
          message={t('account.recoveryCode.saveBody')}
        >
          <Button
            variant="outline"
            label={t('account.recoveryCode.show')}
            onPress={openRecoveryCode}
          />
        </Notice>
      )}
      <BackupStatusCard status={status} />
      {damagedCount > 0 && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          message={t('account.status.damaged', { count: damagedCount })}
        />
      )}
      <ListSection title={t('account.actions.backupSection')} footer={t('account.intro.encrypted')}>
        <ListRow
          icon={CloudDownload}
          title={t('account.actions.restore')}
          subtitle={t('account.actions.restoreHint')}
          hasChevron={false}
          onPress={restore.isPending ? undefined : restore.startSync}
        />
        {status.hasRecoveryCode && (
          <ListRow
            icon={KeyRound}
            title={t('account.recoveryCode.replace')}
            onPress={openRecoveryCode}
          />
        )}
      </ListSection>
      <AccountSection email={status.email} />
    </ScrollContent>
  );
}
