import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { IconList } from '@/components/ui/IconList';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { passwordSchema } from '@/lib/services/account/credentials';
import { deleteCloudData } from '@/lib/services/account/deleteCloudData';
import { showToast } from '@/lib/stores/toast';

import { FormScreen } from './FormScreen';
import { PasswordField } from './PasswordField';
import { RequestError } from './RequestError';
import { useAccountRequest } from './useAccountRequest';

export function DeleteCloudDataScreen(): ReactElement {
  const { t } = useLocalizer();
  const request = useAccountRequest(deleteCloudData);
  const form = useForm({ resolver: zodResolver(passwordSchema), defaultValues: { password: '' } });

  function leaveScreen(): void {
    showToast({ message: t('account.deleteData.done') });
    router.dismissTo('/account');
  }

  const submitForm = form.handleSubmit(({ password }) =>
    request.mutate(password, { onSuccess: leaveScreen }),
  );

  return (
    <FormScreen
      headerTitle={t('account.deleteData.action')}
      icon={Trash}
      tone="destructive"
      title={t('account.deleteData.title')}
      body={t('account.deleteData.body')}
    >
      <IconList
        items={[
          { icon: CloudOff, tone: 'destructive', text: t('account.deleteData.backup') },
          { icon: Unlink, tone: 'destructive', text: t('account.deleteData.withings') },
          { icon: Smartphone, text: t('account.deleteData.localData') },
        ]}
      />
      <FormProvider {...form}>
        <PasswordField />
      </FormProvider>
      <RequestError title={t('account.deleteData.failed')} error={request.error} />
      <Button
        variant="destructive"
        className="mt-1"
        label={t('account.deleteData.action')}
        isBusy={request.isPending}
        onPress={submitForm}
      />
    </FormScreen>
  );
}
