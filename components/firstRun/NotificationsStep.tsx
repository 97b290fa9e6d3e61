import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { AlertIllustration } from '@/components/illustrations/AlertIllustration';
import { Button } from '@/components/ui/Button';
import { IconList } from '@/components/ui/IconList';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';

import { StepLayout } from './StepLayout';

export function NotificationsStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { mutate: requestPermission, isPending } = useServiceMutation(
    ({ notifier }) => notifier.requestPermission(),
    { onSuccess: onDone },
  );
  return (
    <StepLayout
      illustration={<AlertIllustration />}
      title={t('firstRun.notifications.title')}
      body={t('firstRun.notifications.body')}
      actions={
        <>
          <Button
            label={t('firstRun.notifications.allow')}
            isBusy={isPending}
            onPress={requestPermission}
          />
          <Button label={t('common.notNow')} variant="link" onPress={onDone} />
        </>
      }
    >
      <IconList
        className="bg-background"
        items={[
          { icon: SlidersHorizontal, text: t('firstRun.notifications.ranges') },
          { icon: EyeOff, text: t('firstRun.notifications.private') },
          { icon: RefreshCw, text: t('firstRun.notifications.foreground') },
        ]}
      />
    </StepLayout>
  );
}
