import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { LeftToRight } from '@/components/ui/Direction';
import { Text } from '@/components/ui/Text';
import { computeHrvSpectrum, HF_BAND, LF_BAND, type SpectrumPoint } from '@/lib/ecg';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Localizer } from '@/lib/i18n/localizer';
import type { BeatSeries, Hrv } from '@/types/analysis';

import { AxisLabels } from '../AxisLabels';
import { ExplanationButton } from './ExplanationButton';
import { type SpectrumBand, SpectrumChart } from './SpectrumChart';

interface FrequencyCardProps {
  beats: BeatSeries;
  sampleRateHz: number;
  hrv: Hrv;
}

const LOW_BAND: SpectrumBand = { ...LF_BAND, name: 'lf', color: 'pWave' };
const HIGH_BAND: SpectrumBand = { ...HF_BAND, name: 'hf', color: 'accent' };

/** With large text the notice becomes too wide to share a row with the chart. */
const MIN_NOTICE_WIDTH_PT = 104;

function listValues({ t, formatNumber }: Localizer, hrv: Hrv): { text: string; unit: string }[] {
  const unit = t('detail.hrv.squareMs');
  const hf = { text: `${t('detail.hrv.hf')} ${formatNumber(hrv.hfMs2)}`, unit };
  if (hrv.lfMs2 === null) return [hf];
  return [
    { text: `${t('detail.hrv.lf')} ${formatNumber(hrv.lfMs2)}`, unit },
    hf,
    { text: `${t('detail.hrv.lfHf')} ${formatNumber(hrv.lfHf, 2)}`, unit: '' },
  ];
}

/** The HF band, after a notice in place of the LF band. */
function ShortSpectrum({ spectrum }: { spectrum: SpectrumPoint[] }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  return (
    <LeftToRight className="flex-row flex-wrap gap-1">
      <View className="max-w-full grow gap-1" style={{ width: MIN_NOTICE_WIDTH_PT * fontScale }}>
        <View className="grow justify-center gap-0.5 rounded-lg bg-muted p-1.5">
          <Text className="text-center font-semibold text-caption text-muted-foreground">
            {t('detail.hrv.lf')}
          </Text>
          <Text className="text-center text-caption text-muted-foreground">
            {t('detail.hrv.tooShort')}
          </Text>
        </View>
        <AxisLabels labels={[formatNumber(LF_BAND.fromHz, 2)]} />
      </View>
      <View className="w-36 grow-[2] justify-end">
        <SpectrumChart spectrum={spectrum} bands={[HIGH_BAND]} />
      </View>
    </LeftToRight>
  );
}

export function FrequencyCard({ beats, sampleRateHz, hrv }: FrequencyCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const spectrum = useMemo(() => computeHrvSpectrum(beats, sampleRateHz), [beats, sampleRateHz]);
  const title = t('detail.hrv.titles.frequency');
  const values = listValues(localizer, hrv);
  const isShort = hrv.lfMs2 === null;
  const summaryParts = values.map(({ text, unit }) => `${text} ${unit}`);
  if (isShort) summaryParts.push(t('detail.hrv.indicative'), t('detail.hrv.tooShort'));
  return (
    <ExplanationButton topic="frequency" title={title} summary={summaryParts.join(', ')}>
      <Card className="gap-2 p-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text className="font-semibold">{title}</Text>
          <View className="max-w-full flex-row flex-wrap items-center gap-x-3 gap-y-1">
            {values.map(({ text, unit }) => (
              <Text key={text} className="font-semibold text-secondary">
                {text} <Text className="text-secondary text-muted-foreground">{unit}</Text>
              </Text>
            ))}
            {isShort && <Badge label={t('detail.hrv.indicative')} />}
          </View>
        </View>
        {isShort ? (
          <ShortSpectrum spectrum={spectrum} />
        ) : (
          <SpectrumChart spectrum={spectrum} bands={[LOW_BAND, HIGH_BAND]} />
        )}
      </Card>
    </ExplanationButton>
  );
}
