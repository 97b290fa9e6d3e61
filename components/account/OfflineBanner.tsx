import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAccountStatus } from '@/lib/hooks/useAccountStatus';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useWithingsStatus } from '@/lib/hooks/useWithings';
import { isSyncDue } from '@/lib/services/account/accountStatus';
import { useSyncStatus } from '@/lib/stores/syncStatus';

/** Says that a backup or a Withings sync has to wait, for the network or for the user. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const isOnline = useIsOnline();
  const { data: status } = useAccountStatus();
  const failureReason = useSyncStatus((syncStatus) => syncStatus.failureReason);
  const { data: withingsStatus } = useWithingsStatus();

  const isActive = status?.state === 'active';
  const isSyncFailing = isActive && failureReason !== null && isSyncDue(status);
  const needsNetwork = !isOnline && (isActive || withingsStatus?.state === 'connected');
  const needsUser =
    status?.state === 'locked' ||
    status?.state === 'consentRequired' ||
    failureReason === 'updateRequired';

  if (needsUser && !needsNetwork) {
    return (
      <Banner
        icon={CloudAlert}
        message={t('account.status.paused')}
        onPress={() => router.push('/account')}
      />
    );
  }
  return isSyncFailing || needsNetwork ? (
    <Banner icon={CloudOff} message={t('common.offline')} />
  ) : null;
}
