import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { AlertList } from '@/components/alerts/AlertList';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useAlerts, useUnreadAlertCount } from '@/lib/hooks/useAlerts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import { useProfile, useThresholds } from '@/lib/hooks/useSettings';
import { markAlertsRead } from '@/lib/services/alerts';

export default function AlertsRoute(): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const alerts = useAlerts();
  const thresholds = useThresholds();
  const profile = useProfile();
  const { data: unreadCount = 0 } = useUnreadAlertCount();
  const markRead = useServiceMutation(markAlertsRead);
  return (
    <Screen>
      <Header
        title={t('alerts.title')}
        subtitle={
          unreadCount > 0
            ? t('alerts.unread', { unreadCount: formatNumber(unreadCount) })
            : undefined
        }
      />
      {alerts.data && thresholds.data && profile.data ? (
        <AlertList
          alerts={alerts.data}
          thresholds={thresholds.data}
          qtcFormula={profile.data.qtcFormula}
        />
      ) : (
        <QueryFallback queries={[alerts, thresholds, profile]} />
      )}
      {unreadCount > 0 && (
        <Footer>
          <Button
            variant="outline"
            icon={CheckCheck}
            label={t('alerts.markAllRead')}
            onPress={() => markRead.mutate(null)}
          />
        </Footer>
      )}
    </Screen>
  );
}
