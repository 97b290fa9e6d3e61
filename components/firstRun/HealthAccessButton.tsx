import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import { connectHealthStore } from '@/lib/services/healthAccess';
import { showToast } from '@/lib/stores/toast';

/** Opens the system's authorization sheet. `onAnswered` is also called after a refusal. */
export function HealthAccessButton({ onAnswered }: { onAnswered: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { mutate: requestAccess, isPending } = useServiceMutation(connectHealthStore, {
    onSuccess: onAnswered,
    onError: () => showToast({ message: t('recordings.access.requestFailed') }),
  });
  return <Button label={t('recordings.access.allow')} isBusy={isPending} onPress={requestAccess} />;
}
