import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';

import { StepPoints } from '@/components/firstRun/StepPoints';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function PrivacyPoints(): ReactElement {
  const { t } = useLocalizer();
  return (
    <StepPoints
      points={[
        { icon: Server, text: t('withings.privacy.server') },
        { icon: KeyRound, text: t('withings.privacy.signIn') },
      ]}
    />
  );
}
