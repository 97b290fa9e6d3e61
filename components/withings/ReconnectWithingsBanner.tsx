import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useWithingsStatus } from '@/lib/hooks/useWithings';

export function ReconnectWithingsBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { data: status } = useWithingsStatus();
  if (status?.state !== 'expired') return null;
  return (
    <Banner
      icon={Unlink}
      message={t('withings.reconnect')}
      onPress={() => router.push('/settings/withings')}
    />
  );
}
