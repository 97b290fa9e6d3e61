import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useWithingsStatus } from '@/lib/hooks/useWithings';

import { ConnectOffer } from './ConnectOffer';

/** The first-run offer. `onDone` is called once Withings is connected or skipped. */
export function WithingsStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useLocalizer();
  const isConnected = useWithingsStatus().data?.state === 'connected';
  const finishStep = useEffectEvent(onDone);
  useEffect(() => {
    if (isConnected) finishStep();
  }, [isConnected]);

  return (
    <ConnectOffer
      secondaryAction={<Button label={t('common.notNow')} variant="link" onPress={onDone} />}
    />
  );
}
