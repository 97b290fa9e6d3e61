import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { getCloudErrorReason } from '@/lib/backup/cloudError';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { signIn, signUp } from '@/lib/services/account/authentication';
import { signInSchema, signUpSchema } from '@/lib/services/account/credentials';

import { EmailField } from './EmailField';
import { FormScreen } from './FormScreen';
import { PasswordField } from './PasswordField';
import { RequestError } from './RequestError';
import { UnlockScreen } from './UnlockScreen';
import { useAccountRequest } from './useAccountRequest';
import { useLeaveSignIn } from './useLeaveSignIn';

const MODES = {
  signIn: {
    service: signIn,
    schema: signInSchema,
    icon: CloudDownload,
    bodyKey: 'account.signIn.body',
  },
  signUp: {
    service: signUp,
    schema: signUpSchema,
    icon: CloudUpload,
    bodyKey: 'account.intro.encrypted',
  },
} as const;

interface CredentialsScreenProps {
  mode: keyof typeof MODES;
  initialEmail?: string;
}

/** Signs in or up, and then asks for the recovery code if the password cannot open the backup. */
export function CredentialsScreen({
  mode,
  initialEmail = '',
}: CredentialsScreenProps): ReactElement {
  const { t } = useLocalizer();
  const { service, schema, icon, bodyKey } = MODES[mode];
  const leaveSignIn = useLeaveSignIn();
  const request = useAccountRequest(service);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail, password: '' },
  });

  const submitForm = form.handleSubmit((credentials) =>
    request.mutate(credentials, { onSuccess: (result) => result === 'unlocked' && leaveSignIn() }),
  );

  function getEmailParams(): { email: string } {
    return { email: form.getValues('email') };
  }

  if (request.data === 'recoveryCodeRequired') {
    return <UnlockScreen password={request.variables.password} onUnlocked={leaveSignIn} />;
  }
  return (
    <FormScreen
      headerTitle={t(`account.${mode}.action`)}
      icon={icon}
      title={t(`account.${mode}.title`)}
      body={t(bodyKey)}
    >
      <FormProvider {...form}>
        <EmailField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField isNew={mode === 'signUp'} onSubmit={submitForm} />
      </FormProvider>
      <RequestError title={t(`account.${mode}.failed`)} error={request.error} />
      <Button
        className="mt-1"
        label={t(`account.${mode}.action`)}
        isBusy={request.isPending}
        onPress={submitForm}
      />
      {mode === 'signIn' && (
        <Button
          variant="link"
          className="-mt-2"
          label={t('account.signIn.forgotPassword')}
          onPress={() =>
            router.push({ pathname: '/account/reset-password', params: getEmailParams() })
          }
        />
      )}
      {getCloudErrorReason(request.error) === 'emailInUse' && (
        <Button
          variant="link"
          className="-mt-2"
          label={t('account.signIn.action')}
          onPress={() => router.replace({ pathname: '/account/sign-in', params: getEmailParams() })}
        />
      )}
    </FormScreen>
  );
}
