import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useUnreadAlertCount } from '@/lib/hooks/useAlerts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const MAX_BADGE_COUNT = 99;

/** The header button that opens Alerts and shows the unread count. */
export function AlertsBell(): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { data: unreadCount = 0 } = useUnreadAlertCount();
  const badgeText =
    unreadCount > MAX_BADGE_COUNT ? `${formatNumber(MAX_BADGE_COUNT)}+` : formatNumber(unreadCount);
  return (
    <IconButton
      icon={Bell}
      label={
        unreadCount > 0
          ? t('alerts.bellLabel', { unreadCount: formatNumber(unreadCount) })
          : t('alerts.title')
      }
      onPress={() => router.navigate('/alerts')}
    >
      {unreadCount > 0 && (
        <View className="absolute end-0.5 top-1 h-[19px] min-w-[19px] items-center justify-center rounded-full border-[1.5px] border-card bg-destructive px-1">
          <Text allowFontScaling={false} className="font-bold text-[10px] leading-[13px] text-card">
            {badgeText}
          </Text>
        </View>
      )}
    </IconButton>
  );
}
