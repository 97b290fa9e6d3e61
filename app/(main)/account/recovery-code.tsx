import type { ReactElement } from 'react';

import { RecoveryCodeScreen } from '@/components/account/RecoveryCodeScreen';

export default function RecoveryCodeRoute(): ReactElement {
  return <RecoveryCodeScreen />;
}
