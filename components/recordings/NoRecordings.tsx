import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Unplug from 'lucide-react-native/icons/unplug';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HealthAccessButton } from '@/components/firstRun/HealthAccessButton';
import { EcgIllustration } from '@/components/illustrations/EcgIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useIsImporting, useStartImport } from '@/lib/hooks/useImport';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useSourceStatus } from '@/lib/hooks/useSources';
import type { SourceStatus } from '@/lib/services/sourceStatus';

function ConnectWithingsButton({ variant }: { variant: 'primary' | 'outline' }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Button
      label={t('withings.connect')}
      variant={variant}
      onPress={() => router.navigate('/settings/withings')}
    />
  );
}

/** Health lists only apps that have asked for access, so the request comes before the link. */
function NoAccess({ status }: { status: SourceStatus }): ReactElement {
  const { t } = useLocalizer();
  const { systemSettings } = useDependencies();
  const startImport = useStartImport();
  const { canConnect } = status.health;
  return (
    <EmptyState
      illustration={<EcgIllustration />}
      icon={Lock}
      title={t('recordings.noAccess.title')}
      body={t(canConnect ? 'recordings.noAccess.request' : 'recordings.noAccess.steps')}
    >
      {canConnect && <HealthAccessButton onAnswered={() => startImport('foreground')} />}
      <Button
        label={t('common.openSettings')}
        variant={canConnect ? 'outline' : 'primary'}
        onPress={() => systemSettings.openHealthSettings()}
      />
      {status.canConnectWithings && <ConnectWithingsButton variant="outline" />}
    </EmptyState>
  );
}

/** On iOS a refused permission looks like an empty store, so `unknown` access adds the help link. */
function NoEcgs({ status }: { status: SourceStatus }): ReactElement {
  const { t } = useLocalizer();
  const { systemSettings } = useDependencies();
  const isImporting = useIsImporting();
  const startImport = useStartImport();
  return (
    <EmptyState illustration={<EcgIllustration />} icon={Watch} title={t('recordings.noEcgs')}>
      <Button
        label={t('recordings.import.check')}
        isBusy={isImporting}
        onPress={() => startImport('refresh')}
      />
      {status.canConnectWithings && <ConnectWithingsButton variant="outline" />}
      {status.health.access === 'unknown' && (
        <View>
          <Button
            label={t('recordings.noAccess.title')}
            variant="link"
            className="px-0"
            onPress={() => systemSettings.openHealthSettings()}
          />
          <Text className="text-center text-secondary text-muted-foreground">
            {t('recordings.noAccess.steps')}
          </Text>
        </View>
      )}
    </EmptyState>
  );
}

function NoHealthStore({ status }: { status: SourceStatus }): ReactElement {
  const { t } = useLocalizer();
  const { canConnectWithings } = status;
  return (
    <EmptyState
      illustration={<EcgIllustration />}
      icon={Unplug}
      title={t('recordings.unavailable.title')}
      body={t(
        canConnectWithings ? 'recordings.unavailable.withings' : 'recordings.unavailable.noSource',
      )}
    >
      {canConnectWithings && <ConnectWithingsButton variant="primary" />}
    </EmptyState>
  );
}

/** Explains an empty history by the state of the sources. */
export function NoRecordings(): ReactElement {
  const statusQuery = useSourceStatus();
  const status = statusQuery.data;
  if (!status) return <QueryFallback queries={[statusQuery]} skeleton={<View />} />;
  if (status.hasLinkedSource) return <NoEcgs status={status} />;
  if (status.health.access === 'denied') return <NoAccess status={status} />;
  return <NoHealthStore status={status} />;
}
