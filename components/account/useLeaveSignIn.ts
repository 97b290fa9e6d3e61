import { router, useNavigation } from 'expo-router';

import { useServiceDependencies } from '@/lib/hooks/useDependencies';
import { getAccountStatus } from '@/lib/services/account/accountStatus';

/** Returns a function that opens the recovery code if the account lacks one, or else the account. */
export function useLeaveSignIn(): () => Promise<void> {
  const dependencies = useServiceDependencies();
  const navigation = useNavigation();
  return async () => {
    const status = await getAccountStatus(dependencies);
    if (!navigation.isFocused()) return;
    const needsRecoveryCode = status.state === 'active' && !status.hasRecoveryCode;
    if (needsRecoveryCode) router.replace('/account/recovery-code');
    else router.dismissTo('/account');
  };
}
