import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement, ReactNode } from 'react';

import { StepLayout } from '@/components/firstRun/StepLayout';
import { WithingsIllustration } from '@/components/illustrations/WithingsIllustration';
import { IconList } from '@/components/ui/IconList';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { ConnectButton } from './ConnectButton';

interface ConnectOfferProps {
  isExpired?: boolean;
  onConnected?: () => void;
  secondaryAction?: ReactNode;
}

export function ConnectOffer({
  isExpired,
  onConnected,
  secondaryAction,
}: ConnectOfferProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <StepLayout
      illustration={<WithingsIllustration />}
      title={t(isExpired ? 'withings.expired.title' : 'withings.offer.title')}
      body={t(isExpired ? 'withings.expired.body' : 'withings.offer.body')}
      actions={
        <>
          <ConnectButton
            label={t(isExpired ? 'withings.reconnect' : 'withings.connect')}
            onConnected={onConnected}
          />
          {secondaryAction}
        </>
      }
    >
      {!isExpired && (
        <IconList
          className="bg-background"
          items={[
            { icon: Server, text: t('withings.privacy.server') },
            { icon: KeyRound, text: t('withings.privacy.signIn') },
          ]}
        />
      )}
    </StepLayout>
  );
}
