import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { Trace } from '@/components/charts/Trace';
import { WAVE_COLORS } from '@/components/charts/WaveShading';
import { WAVE_MARKERS } from '@/lib/charts/medianBeat';
import type { TemplateEditorLayout } from '@/lib/charts/templateEditor';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { WAVE_SHADING_OPACITY } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { Markers } from '@/types/analysis';
import type { Wave } from '@/types/measures';

import type { MarkerPositions } from './useMarkerPositions';

interface WaveBandProps {
  wave: Wave;
  startX: SharedValue<number>;
  endX: SharedValue<number>;
  height: number;
}

function WaveBand({ wave, startX, endX, height }: WaveBandProps): ReactElement {
  const backgroundColor = useThemeColors()[WAVE_COLORS[wave].shading];
  const extent = useAnimatedStyle(() => ({
    width: Math.max(0, endX.get() - startX.get()),
    transform: [{ translateX: startX.get() }],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', height, backgroundColor, opacity: WAVE_SHADING_OPACITY },
        extent,
      ]}
    />
  );
}

interface TemplateBeatProps {
  layout: TemplateEditorLayout;
  markers: Markers;
  positions: MarkerPositions;
}

/** The median beat on its grid. The wave shading follows a drag on the UI thread. */
export const TemplateBeat = memo(function TemplateBeat({
  layout: { width, height, gridPaths, beatPath },
  markers,
  positions,
}: TemplateBeatProps): ReactElement {
  const { t } = useLocalizer();
  const placedWaves = WAVE_MARKERS.filter(([, , endMarker]) => markers[endMarker] !== null);
  return (
    <View accessible role="img" aria-label={t('detail.template.summary')}>
      <Svg width={width} height={height}>
        <Trace path={gridPaths.minorPath} color="gridMinor" strokeWidth={1} />
        <Trace path={gridPaths.majorPath} color="gridMajor" strokeWidth={1} />
      </Svg>
      {placedWaves.map(([wave, startMarker, endMarker]) => (
        <WaveBand
          key={wave}
          wave={wave}
          startX={positions[startMarker]}
          endX={positions[endMarker]}
          height={height}
        />
      ))}
      <View className="absolute">
        <Svg width={width} height={height}>
          <Trace path={beatPath} strokeWidth={2.4} />
        </Svg>
      </View>
    </View>
  );
});
