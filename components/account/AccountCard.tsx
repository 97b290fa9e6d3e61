import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { DisclosureIndicator } from '@/components/ui/DisclosureIndicator';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useAccountStatus } from '@/lib/hooks/useAccountStatus';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useSyncStatus } from '@/lib/stores/syncStatus';

import { type BackupSummary, summarizeBackup } from './summarizeBackup';

function useAccountSummary(): BackupSummary {
  const localizer = useLocalizer();
  const { getNow } = useDependencies();
  const { data: status, isError } = useAccountStatus();
  const syncStatus = useSyncStatus();
  const { t } = localizer;

  switch (status?.state) {
    case undefined:
      return {
        icon: Cloud,
        tone: 'neutral',
        title: t(isError ? 'common.loadFailed.title' : 'common.loading'),
      };
    case 'unavailable':
      return { icon: CloudOff, tone: 'neutral', title: t('account.unavailable.title') };
    case 'signedOut':
      return { icon: Cloud, tone: 'accent', title: t('account.status.signedOut') };
    case 'locked':
    case 'consentRequired':
      return { icon: CloudAlert, tone: 'warning', title: t('account.status.paused') };
    case 'active':
      return status.hasRecoveryCode
        ? summarizeBackup(localizer, status, syncStatus, getNow())
        : { icon: KeyRound, tone: 'warning', title: t('account.recoveryCode.saveTitle') };
  }
}

/** The top card of Settings. */
export function AccountCard(): ReactElement {
  const { t } = useLocalizer();
  const { icon, tone, title, detail } = useAccountSummary();
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/account')}
      className="flex-row items-center gap-3 rounded-2xl border border-border bg-card p-3.5 active:bg-muted"
    >
      <IconBadge icon={icon} tone={tone} variant="medium" />
      <View className="flex-1">
        <Text className="font-semibold">{t('account.title')}</Text>
        <Text className="text-secondary text-muted-foreground">{detail ?? title}</Text>
      </View>
      <DisclosureIndicator />
    </Pressable>
  );
}
