import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { TrendSeries } from '@/components/trends/TrendSeries';
import type { Rectangle } from '@/lib/charts/geometry';
import { layoutTrendChart } from '@/lib/charts/trendChart';
import { getEnabledThreshold } from '@/lib/measures/thresholds';
import type { ExportPreview } from '@/lib/services/export/preview';
import { LIGHT_COLORS } from '@/lib/theme/colors';
import { getReadings } from '@/lib/trends/readings';
import type { MeasureKey } from '@/types/measures';

import { BeatPanel, MARGIN, Page, SHORT_EDGE, TextBars } from './PageParts';

interface ChartProps {
  preview: ExportPreview;
  measureKey: MeasureKey;
  plot: Rectangle;
}

const CONTENT = { x: MARGIN, width: SHORT_EDGE - 2 * MARGIN };
const FACTS_FRAME = { ...CONTENT, y: 46, height: 18 };
const BEAT_FRAME = { y: 110, width: 80, height: 50 };
const BEAT_STEP = 88;
const QTC_PLOT = { ...CONTENT, y: 170, height: 84 };
const HEART_RATE_PLOT = { ...CONTENT, y: 260, height: 38 };
const TABLE_BOTTOM = 400;
const ROW_HEIGHT = 12;

function Chart({ preview, measureKey, plot }: ChartProps): ReactElement {
  const layout = layoutTrendChart({
    readings: getReadings(preview.recordings, measureKey),
    threshold: getEnabledThreshold(preview.settings.thresholds, measureKey),
    timeRange: preview.timeRange,
    plot,
    pointRadius: 2.75,
  });
  return <TrendSeries layout={layout} plot={plot} colors={LIGHT_COLORS} />;
}

export function TrendThumbnail({ preview }: { preview: ExportPreview }): ReactElement {
  const { recordings, beats, settings } = preview;
  const hasCharts = recordings.filter(({ hrBpm }) => hrBpm !== null).length > 1;
  const rowYs = range(hasCharts ? 314 : 182, TABLE_BOTTOM, ROW_HEIGHT);
  return (
    <Page title={settings.localizer.t('report.title')}>
      <Rect {...FACTS_FRAME} rx={4} fill={LIGHT_COLORS.muted} />
      <TextBars xs={range(28, 270, 66)} ys={[55]} widths={[38]} />
      <TextBars xs={[MARGIN]} ys={[77, 87, 97]} widths={[232, 204, 150]} />
      {beats.map((beat, index) => (
        <BeatPanel
          key={index}
          beat={beat}
          frame={{ ...BEAT_FRAME, x: MARGIN + index * BEAT_STEP }}
        />
      ))}
      {hasCharts && <Chart preview={preview} measureKey="QTc" plot={QTC_PLOT} />}
      {hasCharts && <Chart preview={preview} measureKey="HR" plot={HEART_RATE_PLOT} />}
      <TextBars xs={[MARGIN]} ys={rowYs} widths={[46, 30, 38]} />
      <TextBars xs={range(106, 270, 38)} ys={rowYs} widths={[16]} />
    </Page>
  );
}
