import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useConnectHealthStore } from '@/lib/hooks/useSources';

export function HealthAccessButton({ onAnswered }: { onAnswered: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { mutate: requestAccess, isPending } = useConnectHealthStore(onAnswered);
  return <Button label={t('recordings.access.allow')} isBusy={isPending} onPress={requestAccess} />;
}
