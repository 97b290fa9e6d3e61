import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { HealthIllustration } from '@/components/illustrations/HealthIllustration';
import { Button } from '@/components/ui/Button';
import { IconList } from '@/components/ui/IconList';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { HealthAccessButton } from './HealthAccessButton';
import { StepLayout } from './StepLayout';

export function HealthAccessStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <StepLayout
      illustration={<HealthIllustration />}
      title={t('firstRun.health.title')}
      body={t('firstRun.health.body')}
      actions={
        <>
          <HealthAccessButton onAnswered={onDone} />
          <Button label={t('common.notNow')} variant="link" onPress={onDone} />
        </>
      }
    >
      <IconList
        className="bg-background"
        items={[
          { icon: Eye, text: t('firstRun.health.readOnly') },
          { icon: Smartphone, text: t('firstRun.health.onDevice') },
          { icon: Lock, text: t('firstRun.health.encrypted') },
        ]}
      />
    </StepLayout>
  );
}
