import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IntervalsIllustration } from '@/components/illustrations/IntervalsIllustration';
import { Card } from '@/components/ui/Card';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MEASURES } from '@/lib/measures/measures';

const TERM_WIDTH_PT = 44;

const TERMS = [
  { key: 'P', colorClass: 'text-p-wave' },
  { key: 'QRS', colorClass: 'text-accent' },
  { key: 'T', colorClass: 'text-t-wave' },
  { key: 'PR', colorClass: 'text-foreground' },
  { key: 'QT', colorClass: 'text-foreground' },
  { key: 'QTc', colorClass: 'text-foreground' },
] as const;

/** A drawing of one beat, followed by the meaning of each interval. */
export function BeatAnatomyCard(): ReactElement {
  const { t } = useLocalizer();
  const minWidth = TERM_WIDTH_PT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Card className="gap-3.5 p-3.5">
      <View accessible role="img" aria-label={t('settings.method.drawing')}>
        <IntervalsIllustration />
      </View>
      <View className="gap-2">
        {TERMS.map(({ key, colorClass }) => (
          <View key={key} accessible className="flex-row gap-2">
            <Text
              className={mergeClasses('font-bold text-secondary', colorClass)}
              style={{ minWidth }}
            >
              {t(MEASURES[key].labelKey)}
            </Text>
            <Text className="flex-1 text-secondary text-muted-foreground">
              {t(`settings.method.terms.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
