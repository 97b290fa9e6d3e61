import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import {
  computeAmplitudeRange,
  getStartX,
  layoutSignalPaper,
  type SignalZoom,
} from '@/lib/charts/signalPaper';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Analysis, EcgSignal } from '@/types/analysis';

import { SignalOverview } from './SignalOverview';
import { SignalStrip } from './SignalStrip';
import { useSignalScroll } from './useSignalScroll';

const ZOOM_LEVELS: SignalZoom[] = [1, 2];

interface SignalViewerProps {
  signal: EcgSignal;
  analysis: Analysis;
  leadLabel: string;
}

export const SignalViewer = memo(function SignalViewer({
  signal,
  analysis,
  leadLabel,
}: SignalViewerProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const [zoom, setZoom] = useState<SignalZoom>(1);
  const amplitudeRange = useMemo(() => computeAmplitudeRange(signal), [signal]);
  const paper = useMemo(
    () => layoutSignalPaper(signal, amplitudeRange, zoom),
    [signal, amplitudeRange, zoom],
  );
  const scroll = useSignalScroll(paper.width, getStartX(paper, analysis, signal.sampleRateHz));

  function changeZoom(nextZoom: SignalZoom): void {
    scroll.scaleOffset(nextZoom / zoom);
    setZoom(nextZoom);
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Text className="flex-1 text-caption text-muted-foreground">
          {t('detail.signal.scale', { lead: leadLabel })}
        </Text>
        <SegmentedControl
          label={t('detail.signal.zoom')}
          options={ZOOM_LEVELS.map((value) => ({ value, label: `${formatNumber(value)}×` }))}
          value={zoom}
          onChange={changeZoom}
          className="min-w-24"
        />
      </View>
      <SignalStrip key={zoom} signal={signal} analysis={analysis} paper={paper} scroll={scroll} />
      <SignalOverview
        signal={signal}
        amplitudeRange={amplitudeRange}
        paper={paper}
        scroll={scroll}
      />
    </>
  );
});
