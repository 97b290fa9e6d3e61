import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const STEPS = ['open', 'select', 'allow'] as const;

export function HealthAccessSteps(): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { systemSettings } = useDependencies();
  return (
    <View>
      <SectionHeading title={t('settings.health.steps.title')} />
      <Card className="gap-3">
        {STEPS.map((step, index) => (
          <View key={step} accessible className="flex-row gap-3">
            <View className="size-6 items-center justify-center rounded-full bg-accent-tint">
              <Text allowFontScaling={false} className="font-semibold text-[13px] text-accent">
                {formatNumber(index + 1)}
              </Text>
            </View>
            <Text className="min-w-0 flex-1 pt-px">{t(`settings.health.steps.${step}`)}</Text>
          </View>
        ))}
        <Button
          variant="outline"
          className="mt-1"
          icon={ExternalLink}
          label={t('settings.health.steps.action')}
          onPress={systemSettings.openHealthSettings}
        />
      </Card>
    </View>
  );
}
