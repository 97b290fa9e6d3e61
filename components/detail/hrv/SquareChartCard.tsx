import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LeftToRight } from '@/components/ui/Direction';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { ExplanationButton, type HrvChartTopic } from './ExplanationButton';

interface SquareChartCardProps {
  topic: HrvChartTopic;
  subtitle: string;
  summary?: string;
  /** Draws the chart and its axis once the side of the square is known. */
  children: (size: number) => ReactElement;
}

/** Two cards share a row from 320 pt. Large text gives each its own row. */
const MIN_CARD_WIDTH_PT = 136;

export function SquareChartCard({
  topic,
  subtitle,
  summary = subtitle,
  children,
}: SquareChartCardProps): ReactElement {
  const { t } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const [size, setSize] = useState(0);
  const title = t(`detail.hrv.titles.${topic}`);
  return (
    <View className="max-w-full grow" style={{ width: MIN_CARD_WIDTH_PT * fontScale }}>
      <ExplanationButton topic={topic} title={title} summary={summary} className="grow">
        <Card className="grow p-3">
          <Text className="font-semibold">{title}</Text>
          <Text className="grow pb-2 text-caption text-muted-foreground">{subtitle}</Text>
          <LeftToRight
            className="min-h-32 gap-1"
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.width)}
          >
            {size > 0 && children(size)}
          </LeftToRight>
        </Card>
      </ExplanationButton>
    </View>
  );
}
