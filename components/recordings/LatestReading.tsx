import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { MedianBeatChart } from '@/components/charts/MedianBeatChart';
import { EditedBadge } from '@/components/measures/EditedBadge';
import { MeasureCaption } from '@/components/measures/MeasureCaption';
import { MeasureValue } from '@/components/measures/MeasureValue';
import { Quantity } from '@/components/measures/Quantity';
import { Badge } from '@/components/ui/Badge';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useThresholds } from '@/lib/hooks/useSettings';
import { getMissingValueReason } from '@/lib/measures/labels';
import { getMeasureValue, MEASURES } from '@/lib/measures/measures';
import { getRangeSide } from '@/lib/measures/thresholds';
import type { MeasureKey } from '@/types/measures';
import type { RecordingListItem, RecordingSummary } from '@/types/recording';

import { RangeBadge } from './RangeBadge';

export const SECONDARY_MEASURES: MeasureKey[] = ['HR', 'P', 'QRS', 'QT'];

const CHART_HEIGHT_PT = 90;

/** Says "within your range" only of a measured QTc whose threshold is enabled. */
function QtcStatus({ recording }: { recording: RecordingSummary }): ReactElement | null {
  const { t } = useLocalizer();
  const { data: thresholds } = useThresholds();
  if (recording.qtcMs === null) {
    return <Badge tone="warning" label={getMissingValueReason(t, recording, 'QTc')} />;
  }
  const side = getRangeSide(recording.outOfRange, 'QTc');
  if (side) return <RangeBadge side={side} label={t(`measures.rangeSides.${side}`)} />;
  return thresholds?.QTc.enabled ? <Badge label={t('recordings.latest.inRange')} /> : null;
}

/** The measurements of a readable recording, led by its QTc and median beat. */
export function LatestReading({ recording }: { recording: RecordingListItem }): ReactElement {
  const { t } = useLocalizer();
  const { medianBeat, medianRrMs, qtcFormula, quality, edited } = recording;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
        <View className="max-w-full items-start">
          <MeasureCaption measureKey="QTc" qtcFormula={qtcFormula} />
          <Quantity
            value={getMeasureValue(recording, 'QTc')}
            unit={t(MEASURES.QTc.unitKey)}
            size="hero"
          />
          <QtcStatus recording={recording} />
        </View>
        <ChartFrame height={CHART_HEIGHT_PT} className="grow basis-24">
          {(width) => (
            <MedianBeatChart
              beat={{ ...medianBeat, medianRrMs }}
              width={width}
              height={CHART_HEIGHT_PT}
            />
          )}
        </ChartFrame>
      </View>
      {(quality === 'noisy' || edited) && (
        <View className="flex-row flex-wrap gap-1.5">
          {quality === 'noisy' && <Badge tone="warning" label={t('measures.quality.noisy')} />}
          {edited && <EditedBadge />}
        </View>
      )}
      <View className="mt-1 flex-row flex-wrap justify-between gap-x-1.5 gap-y-2 border-t border-border pt-3">
        {SECONDARY_MEASURES.map((measureKey) => (
          <MeasureValue key={measureKey} measureKey={measureKey} values={recording} />
        ))}
      </View>
    </>
  );
}
