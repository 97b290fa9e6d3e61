import type { ReactElement } from 'react';

import { AccountContent } from '@/components/account/AccountContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export default function AccountRoute(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <Header title={t('account.title')} />
      <AccountContent />
    </Screen>
  );
}
