import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { HealthIllustration } from '@/components/illustrations/HealthIllustration';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { SOURCE_ICONS } from '@/components/measures/icons';
import { ImportFailureNotice } from '@/components/recordings/ImportFailureNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useIsImporting, useStartImport } from '@/lib/hooks/useImport';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import { useConnectHealthStore } from '@/lib/hooks/useSources';
import { disconnectHealthStore, type HealthStatus } from '@/lib/services/healthAccess';

import { HealthAccessSteps } from './HealthAccessSteps';
import { describeLastCheck, getHealthState } from './healthState';

function CheckNowAction({ lastSyncAt }: Pick<HealthStatus, 'lastSyncAt'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { getNow } = useDependencies();
  const startImport = useStartImport();
  const isImporting = useIsImporting();
  return (
    <>
      <Button
        icon={RefreshCw}
        label={t('settings.health.checkNow')}
        isBusy={isImporting}
        onPress={() => startImport('refresh')}
      />
      {lastSyncAt !== null && (
        <Text className="text-center text-secondary text-muted-foreground">
          {describeLastCheck(localizer, lastSyncAt, getNow())}
        </Text>
      )}
    </>
  );
}

function DisconnectAction(): ReactElement {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnect = useServiceMutation(disconnectHealthStore, {
    onMutate: () => setIsConfirming(false),
  });
  const label = t('settings.health.disconnect.action');
  return (
    <>
      <Button variant="destructive" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('settings.health.disconnect.title')}
        body={t('settings.health.disconnect.body')}
        confirmLabel={label}
        onConfirm={disconnect.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function HealthSettings({ status }: { status: HealthStatus }): ReactElement {
  const { t } = useLocalizer();
  const startImport = useStartImport();
  const connect = useConnectHealthStore(() => startImport('foreground'));
  const state = getHealthState(status);
  const isLinked = state !== 'disconnected' && state !== 'unavailable';
  return (
    <ScrollContent>
      {isLinked ? (
        <ImportFailureNotice />
      ) : (
        <View className="h-52">
          <HealthIllustration />
        </View>
      )}
      <SummaryCard
        icon={SOURCE_ICONS.healthstore}
        tone={state === 'denied' ? 'warning' : 'accent'}
        title={t(`settings.health.states.${state}.label`)}
        body={t(`settings.health.states.${state}.body`)}
      >
        {isLinked ? (
          <CheckNowAction lastSyncAt={status.lastSyncAt} />
        ) : (
          status.canConnect && (
            <Button
              label={t('settings.health.connect')}
              isBusy={connect.isPending}
              onPress={connect.mutate}
            />
          )
        )}
      </SummaryCard>
      {isLinked && <HealthAccessSteps />}
      {isLinked && <DisconnectAction />}
    </ScrollContent>
  );
}
