import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useAccountStatus } from '@/lib/hooks/useAccountStatus';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { ActiveAccount } from './ActiveAccount';
import { PausedAccount } from './PausedAccount';
import { SignedOutAccount } from './SignedOutAccount';

export function AccountContent(): ReactElement {
  const { t } = useLocalizer();
  const statusQuery = useAccountStatus();
  const status = statusQuery.data;
  if (!status) return <QueryFallback queries={[statusQuery]} />;

  switch (status.state) {
    case 'unavailable':
      return (
        <ScrollContent>
          <EmptyState
            icon={CloudOff}
            tone="neutral"
            title={t('account.unavailable.title')}
            body={t('account.unavailable.body')}
          />
        </ScrollContent>
      );
    case 'signedOut':
      return <SignedOutAccount />;
    case 'locked':
    case 'consentRequired':
      return <PausedAccount status={status} />;
    case 'active':
      return <ActiveAccount status={status} />;
  }
}
