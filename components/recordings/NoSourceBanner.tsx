import { router } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useSourceStatus } from '@/lib/hooks/useSources';

/** A history that was restored on a new phone would otherwise stop growing without a reason. */
export function NoSourceBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { data: status } = useSourceStatus();
  if (!status || status.hasLinkedSource) return null;
  return (
    <Banner
      icon={Unplug}
      tone="accent"
      message={t('recordings.noSource')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
