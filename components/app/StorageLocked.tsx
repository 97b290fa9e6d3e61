import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { StorageLockedError } from '@/lib/services/storage';

import { MessageScreen } from './MessageScreen';

interface StorageLockedProps {
  error: Error;
  onRetry: () => void;
  onStartAgain: () => void;
}

export function StorageLocked({ error, onRetry, onStartAgain }: StorageLockedProps): ReactElement {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  const reason = error instanceof StorageLockedError ? error.reason : 'openFailed';
  const isKeyMissing = reason === 'keyMissing';
  return (
    <MessageScreen
      icon={isKeyMissing ? KeyRound : Lock}
      title={t(`app.${reason}.title`)}
      body={t(`app.${reason}.body`)}
    >
      {isKeyMissing && (
        <Button label={t('app.startAgain.action')} onPress={() => setIsConfirming(true)} />
      )}
      <Button
        label={t('common.retry')}
        variant={isKeyMissing ? 'outline' : 'primary'}
        onPress={onRetry}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('app.startAgain.title')}
        body={t('app.startAgain.body')}
        confirmLabel={t('app.startAgain.action')}
        onConfirm={onStartAgain}
        onCancel={() => setIsConfirming(false)}
      />
    </MessageScreen>
  );
}
