import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import { useNotificationPermission } from '@/lib/hooks/useSettings';

/** Shown while notifications are off. After a refusal, only the phone's settings can allow them. */
export function NotificationsNotice(): ReactElement | null {
  const { t } = useLocalizer();
  const { systemSettings } = useDependencies();
  const { data: permission } = useNotificationPermission();
  const permissionRequest = useServiceMutation(({ notifier }) => notifier.requestPermission());
  if (!permission || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <Notice
      icon={BellOff}
      tone="warning"
      title={t('settings.notifications.title')}
      message={t('settings.notifications.body')}
    >
      <Button
        variant="outline"
        className="min-h-11 border-transparent"
        label={t(isDenied ? 'common.openSettings' : 'settings.notifications.allow')}
        onPress={isDenied ? systemSettings.openAppSettings : permissionRequest.mutate}
      />
    </Notice>
  );
}
