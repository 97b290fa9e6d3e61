import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { getMissingValueReason } from '@/lib/measures/labels';

import { NoisyBanner } from '../Cautions';
import { useDetail } from '../DetailContext';
import { IconLine } from '../IconLine';
import { TabPage } from '../TabPage';
import { FrequencyCard } from './FrequencyCard';
import { HistogramCard } from './HistogramCard';
import { PoincareCard } from './PoincareCard';
import { TimeDomainCard } from './TimeDomainCard';

export function HrvTab(): ReactElement {
  const { t } = useLocalizer();
  const { recording, analysis, hrv } = useDetail();
  const { sampleRateHz } = recording;
  return (
    <TabPage banners={<NoisyBanner />}>
      <TimeDomainCard hrv={hrv} />
      {hrv && sampleRateHz !== null ? (
        <>
          <View className="flex-row flex-wrap gap-3">
            <PoincareCard beats={analysis} hrv={hrv} />
            <HistogramCard bins={hrv.histogramBins} />
          </View>
          <FrequencyCard beats={analysis} sampleRateHz={sampleRateHz} hrv={hrv} />
          <IconLine icon={Info} text={t('detail.hrv.hint')} />
        </>
      ) : (
        <EmptyState
          icon={CircleSlash}
          title={t('detail.hrv.missing.title')}
          body={t('detail.hrv.missing.body', {
            reason: getMissingValueReason(t, analysis, 'SDNN'),
          })}
        />
      )}
    </TabPage>
  );
}
