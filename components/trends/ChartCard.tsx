import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { Card } from '@/components/ui/Card';
import type { TrendPoint } from '@/lib/charts/trendPoints';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Trend } from '@/lib/services/trends';
import type { MeasureKey } from '@/types/measures';

import { describeChart, describePoint } from './descriptions';
import { Legend } from './Legend';
import { attachReading, createMeasureTrend, findNote, type MeasureTrend } from './measureTrend';
import { NotMeasured } from './NotMeasured';
import { PeriodSummary } from './PeriodSummary';
import { SelectedNote } from './SelectedNote';
import { SelectedReading } from './SelectedReading';
import { CHART_HEIGHT_PT, TrendChart } from './TrendChart';

interface ChartCardProps {
  trend: Trend;
  measureKey: MeasureKey;
}

/** Covers the summary without removing it, so that the chart does not move under the finger. */
const OVERLAY_STYLE: ViewStyle = { width: '100%', marginStart: '-100%' };

export function ChartCard({ trend: periodTrend, measureKey }: ChartCardProps): ReactElement {
  const localizer = useLocalizer();
  const trend = useMemo(
    () => createMeasureTrend(periodTrend, measureKey),
    [periodTrend, measureKey],
  );
  const [selection, setSelection] = useState<{ trend: MeasureTrend; point: TrendPoint } | null>(
    null,
  );
  const selectPoint = useCallback(
    (point: TrendPoint) => setSelection({ trend, point: attachReading(point, trend.readings) }),
    [trend],
  );

  if (trend.readings.length === 0) return <NotMeasured trend={trend} />;

  // A selection expires when the period, the measure or the data changes.
  const point = selection?.trend === trend ? selection.point : null;
  const note = point && findNote(trend, point);
  return (
    <Card className="overflow-hidden p-0">
      <View className="m-1.5 mb-1 flex-row">
        <View aria-hidden={point !== null} className="w-full p-2.5">
          <PeriodSummary trend={trend} />
        </View>
        {point && (
          <View style={OVERLAY_STYLE}>
            <SelectedReading trend={trend} point={point} onClose={() => setSelection(null)} />
          </View>
        )}
      </View>
      <ChartFrame height={CHART_HEIGHT_PT} className="mx-4 mb-2">
        {(width) => (
          <TrendChart
            trend={trend}
            width={width}
            summary={describeChart(localizer, trend)}
            selectionText={point && describePoint(localizer, trend, point)}
            onSelect={selectPoint}
          />
        )}
      </ChartFrame>
      {note ? <SelectedNote note={note} /> : <Legend trend={trend} />}
    </Card>
  );
}
