import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import { signOut } from '@/lib/services/account/authentication';

export function AccountSection({ email }: { email: string }): ReactElement {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutRequest = useServiceMutation(signOut);

  function confirmSignOut(): void {
    setIsConfirming(false);
    signOutRequest.mutate();
  }

  return (
    <>
      <ListSection title={t('account.actions.accountSection')}>
        <ListRow icon={Mail} title={email} />
        <ListRow
          icon={LogOut}
          title={t('account.signOut.action')}
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon={Trash}
          isDestructive
          title={t('account.deleteData.action')}
          onPress={() => router.push('/account/delete')}
        />
      </ListSection>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('account.signOut.title')}
        body={t('account.signOut.body')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
