import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { recoveryCodeSchema } from '@/lib/services/account/credentials';
import { startNewBackup, unlockWithRecoveryCode } from '@/lib/services/account/unlock';

import { FormField } from './FormField';
import { FormScreen } from './FormScreen';
import { RequestError } from './RequestError';
import { useAccountRequest } from './useAccountRequest';

const CODE_PLACEHOLDER = 'XXXX-XXXX-XXXX-XXXX-XXXX-XXXX';

interface UnlockScreenProps {
  /** The new password, which the server has accepted. */
  password: string;
  onUnlocked: () => void;
}

/** Asks for the recovery code after a password reset. */
export function UnlockScreen({ password, onUnlocked }: UnlockScreenProps): ReactElement {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  const unlock = useAccountRequest(unlockWithRecoveryCode);
  const newBackup = useAccountRequest(startNewBackup);
  const form = useForm({
    resolver: zodResolver(recoveryCodeSchema),
    defaultValues: { recoveryCode: '' },
  });

  const submitForm = form.handleSubmit(({ recoveryCode }) =>
    unlock.mutate({ recoveryCode, password }, { onSuccess: onUnlocked }),
  );

  function confirmNewBackup(): void {
    setIsConfirming(false);
    unlock.reset();
    newBackup.mutate(password, { onSuccess: onUnlocked });
  }

  return (
    <FormScreen
      headerTitle={t('account.recoveryCode.label')}
      icon={KeyRound}
      title={t('account.unlock.title')}
      body={t('account.unlock.body')}
    >
      <FormProvider {...form}>
        <FormField
          name="recoveryCode"
          label={t('account.recoveryCode.label')}
          placeholder={CODE_PLACEHOLDER}
          autoCapitalize="characters"
          autoComplete="off"
          keyboardType="ascii-capable"
          onSubmitEditing={() => submitForm()}
        />
      </FormProvider>
      <RequestError title={t('account.unlock.failed')} error={unlock.error} />
      <Button
        className="mt-1"
        label={t('account.unlock.action')}
        isBusy={unlock.isPending}
        disabled={newBackup.isPending}
        onPress={submitForm}
      />
      <Notice
        className="mt-3"
        icon={Smartphone}
        title={t('account.unlock.otherPhoneTitle')}
        message={t('account.unlock.otherPhoneBody')}
      />
      <RequestError title={t('account.newBackup.failed')} error={newBackup.error} />
      <Button
        variant="outline"
        label={t('account.newBackup.action')}
        isBusy={newBackup.isPending}
        disabled={unlock.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('account.newBackup.title')}
        body={t('account.newBackup.body')}
        confirmLabel={t('account.newBackup.confirm')}
        onConfirm={confirmNewBackup}
        onCancel={() => setIsConfirming(false)}
      />
    </FormScreen>
  );
}
