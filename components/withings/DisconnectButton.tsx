import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useDisconnectWithings } from '@/lib/hooks/useWithings';

export function DisconnectButton({ variant }: { variant: 'outline' | 'link' }): ReactElement {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: disconnect, isPending } = useDisconnectWithings();
  return (
    <>
      <Button
        label={t('withings.disconnect')}
        variant={variant}
        isBusy={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('withings.disconnectDialog.title')}
        body={t('withings.disconnectDialog.body')}
        confirmLabel={t('withings.disconnect')}
        onConfirm={() => {
          setIsConfirming(false);
          disconnect();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
