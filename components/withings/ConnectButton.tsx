import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useConnectWithings } from '@/lib/hooks/useWithings';

interface ConnectButtonProps {
  label: string;
  onConnected?: () => void;
}

/** Starts the authorization, and shows above itself why the last attempt failed. */
export function ConnectButton({ label, onConnected }: ConnectButtonProps): ReactElement {
  const { t } = useLocalizer();
  const { connect, isConnecting, failure } = useConnectWithings(onConnected);
  return (
    <View className="gap-2">
      {failure && (
        <Notice
          icon={CircleAlert}
          tone="destructive"
          message={t(`withings.connectErrors.${failure}`)}
        />
      )}
      <Button label={label} isBusy={isConnecting} onPress={connect} />
    </View>
  );
}
