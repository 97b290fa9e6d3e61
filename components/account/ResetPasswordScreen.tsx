import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { navigateBack } from '@/components/layout/navigateBack';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { sendPasswordReset } from '@/lib/services/account/authentication';
import { emailSchema, MIN_PASSWORD_LENGTH } from '@/lib/services/account/credentials';

import { EmailField } from './EmailField';
import { FormScreen } from './FormScreen';
import { RequestError } from './RequestError';
import { useAccountRequest } from './useAccountRequest';

export function ResetPasswordScreen({
  initialEmail = '',
}: {
  initialEmail?: string;
}): ReactElement {
  const { t, language } = useLocalizer();
  const request = useAccountRequest(sendPasswordReset);
  const form = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = form.handleSubmit(({ email }) => request.mutate({ email, language }));

  if (request.isSuccess) {
    const { email } = request.variables;
    return (
      <FormScreen
        headerTitle={t('account.reset.header')}
        icon={MailCheck}
        title={t('account.reset.sentTitle')}
        body={t('account.reset.sentBody', { email, minLength: MIN_PASSWORD_LENGTH })}
      >
        <Notice icon={KeyRound} message={t('account.reset.recoveryHint')} />
        <Button className="mt-1" label={t('common.done')} onPress={navigateBack} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      headerTitle={t('account.reset.header')}
      icon={LockKeyhole}
      title={t('account.signIn.forgotPassword')}
      body={t('account.reset.body')}
    >
      <FormProvider {...form}>
        <EmailField returnKeyType="send" onSubmitEditing={() => submitForm()} />
      </FormProvider>
      <RequestError title={t('account.reset.failed')} error={request.error} />
      <Button
        className="mt-1"
        label={t('account.reset.action')}
        isBusy={request.isPending}
        onPress={submitForm}
      />
    </FormScreen>
  );
}
