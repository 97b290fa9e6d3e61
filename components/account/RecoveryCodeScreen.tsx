import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { createRecoveryCode } from '@/lib/backup/recoveryCode';
import { queryKeys } from '@/lib/hooks/queryKeys';
import { useAccountStatus } from '@/lib/hooks/useAccountStatus';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceQuery } from '@/lib/hooks/useService';
import { saveRecoveryCode } from '@/lib/services/account/saveRecoveryCode';
import { showToast } from '@/lib/stores/toast';

import { FormScreen } from './FormScreen';
import { RecoveryCodeCard } from './RecoveryCodeCard';
import { RequestError } from './RequestError';
import { useAccountRequest } from './useAccountRequest';

/** Shows a new code, which takes effect when the user confirms having saved it. */
export function RecoveryCodeScreen(): ReactElement {
  const { t } = useLocalizer();
  const { data: status } = useAccountStatus();
  const request = useAccountRequest(saveRecoveryCode);
  const codeQuery = useServiceQuery(
    queryKeys.newRecoveryCode,
    ({ cipher }) => createRecoveryCode(cipher),
    { staleTime: 'static', gcTime: 0 },
  );
  const recoveryCode = codeQuery.data;

  function leaveScreen(): void {
    showToast({ message: t('account.recoveryCode.confirmed') });
    router.dismissTo('/account');
  }

  return (
    <FormScreen
      headerTitle={t('account.recoveryCode.label')}
      icon={KeyRound}
      title={t('account.recoveryCode.saveTitle')}
      body={t('account.recoveryCode.saveBody')}
    >
      {recoveryCode ? (
        <>
          <RecoveryCodeCard recoveryCode={recoveryCode} />
          <Notice icon={PenLine} message={t('account.recoveryCode.keepHint')} />
          {status?.state === 'active' && status.hasRecoveryCode && request.isIdle && (
            <Notice
              icon={TriangleAlert}
              tone="warning"
              message={t('account.recoveryCode.replaceHint')}
            />
          )}
          <RequestError title={t('account.recoveryCode.failed')} error={request.error} />
          <Button
            className="mt-1"
            label={t('account.recoveryCode.confirm')}
            isBusy={request.isPending}
            onPress={() => request.mutate(recoveryCode, { onSuccess: leaveScreen })}
          />
        </>
      ) : (
        <QueryFallback queries={[codeQuery]} />
      )}
    </FormScreen>
  );
}
