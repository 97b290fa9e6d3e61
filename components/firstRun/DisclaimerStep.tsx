import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WavesIllustration } from '@/components/illustrations/WavesIllustration';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useAcceptDisclaimer } from '@/lib/hooks/useFirstRun';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { StepLayout } from './StepLayout';

/** The button scrolls with the content, so the user cannot reach it before the disclaimer. */
export function DisclaimerStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { mutate: acceptDisclaimer, isPending } = useAcceptDisclaimer(onDone);
  return (
    <StepLayout
      illustration={<WavesIllustration />}
      overline={<Logo />}
      title={t('firstRun.disclaimer.title')}
      body={t('firstRun.disclaimer.body')}
    >
      <Card className="gap-2 bg-background">
        <View className="flex-row items-center gap-2">
          <Icon icon={Stethoscope} color="accent" size={18} />
          <Text role="heading" className="flex-1 font-semibold">
            {t('firstRun.disclaimer.heading')}
          </Text>
        </View>
        <Text>{t('common.fullDisclaimer')}</Text>
      </Card>
      <Button
        label={t('firstRun.disclaimer.accept')}
        className="mt-auto"
        isBusy={isPending}
        onPress={acceptDisclaimer}
      />
    </StepLayout>
  );
}
