import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { WAVE_COLORS } from '@/components/charts/WaveShading';
import type { WaveSpan } from '@/lib/charts/medianBeat';
import { spreadCenters, WAVE_LABELS_HEIGHT_PT } from '@/lib/charts/templateEditor';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const LABEL_WIDTH_PT = 34;
const NAME_BASELINE_PT = 19;
const VALUE_BASELINE_PT = 34;

/** The name and live duration of each wave. Screen readers get the values from the markers. */
export function WaveLabels({ spans, width }: { spans: WaveSpan[]; width: number }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const spanCenters = spans.map((span) => span.x + span.width / 2);
  const labelCenters = spreadCenters(spanCenters, LABEL_WIDTH_PT, width);
  return (
    <View aria-hidden className="pointer-events-none absolute">
      <Svg width={width} height={WAVE_LABELS_HEIGHT_PT}>
        {spans.map(({ wave, durationMs }, index) => {
          const textProps = {
            x: labelCenters[index],
            color: WAVE_COLORS[wave].text,
            textAnchor: 'middle',
            weight: 'semibold',
            fontSize: 12,
          } as const;
          return (
            <Fragment key={wave}>
              <ChartText {...textProps} y={NAME_BASELINE_PT}>
                {t(`measures.labels.${wave}`)}
              </ChartText>
              <ChartText {...textProps} y={VALUE_BASELINE_PT}>
                {formatNumber(durationMs)}
              </ChartText>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
