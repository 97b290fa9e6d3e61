import type { Rectangle } from '@/lib/charts/geometry';
import { formatNoteMarker } from '@/lib/charts/noteMarkers';
import { getTickUnit } from '@/lib/charts/timeAxis';
import { layoutTrendChart, type TrendChartLayout } from '@/lib/charts/trendChart';
import type { DateStyle } from '@/lib/i18n/formatters';

import type { Series, TrendModel } from './model';
import { markup, type Markup } from '../layout/markup';
import type { Block } from '../layout/pagination';

export interface ChartOptions {
  widthPt: number;
  heightPt: number;
  pointRadiusPt: number;
  hasTimeLabels: boolean;
  hasNotes: boolean;
}

const VALUE_LABEL_WIDTH_PT = 20;
const TIME_LABEL_HEIGHT_PT = 13;
const TICK_LENGTH_PT = 2.5;
const NOTE_MARKER_SIZE_PT = 9.5;
const MIN_VALUE_TICK_SPACING_PT = 13;
/** The distance between time ticks, as a multiple of the widest label. */
const TIME_TICK_SPACING_RATIO = 1.25;
/** From the middle of a label's digits to their baseline. */
const LABEL_BASELINE_OFFSET_PT = 2.4;

export function getChartClass({ hasWeeklyLine }: TrendModel): string {
  return hasWeeklyLine ? 'chart weekly' : 'chart';
}

function renderValueAxis(
  { localizer }: TrendModel,
  layout: TrendChartLayout,
  plot: Rectangle,
): Markup[] {
  const labelX = plot.width + VALUE_LABEL_WIDTH_PT;
  return layout.valueTicks.map(({ y, value, isLimit }) => {
    const labelClass = isLimit ? 'value-tick limit-tick' : 'value-tick';
    return markup`
      <path class="${isLimit ? 'limit' : 'gridline'}" d="M0,${y}H${plot.width}"/>
      <text class="${labelClass}" x="${labelX}" y="${y + LABEL_BASELINE_OFFSET_PT}">
        ${localizer.formatNumber(value)}
      </text>`;
  });
}

/** A tick on a day has its year when the report's other dates have it. */
function getTickStyle({ timeRange, dateStyle }: TrendModel): DateStyle {
  const tickStyle = getTickUnit(timeRange).dateStyle;
  return tickStyle === 'dayMonth' ? dateStyle : tickStyle;
}

function renderTimeAxis(
  model: TrendModel,
  { timeTicks }: TrendChartLayout,
  { heightPt }: ChartOptions,
): Markup[] {
  return timeTicks.map(
    ({ x, timestamp }) => markup`
      <path class="tick" d="M${x},${heightPt - TIME_LABEL_HEIGHT_PT}v${TICK_LENGTH_PT}"/>
      <text x="${x}" y="${heightPt - TICK_LENGTH_PT}">
        ${model.localizer.formatDate(timestamp, getTickStyle(model))}
      </text>`,
  );
}

function renderNoteMarkers({ localizer }: TrendModel, { noteMarkers }: TrendChartLayout): Markup[] {
  const radius = NOTE_MARKER_SIZE_PT / 2;
  return noteMarkers.map(
    ({ x, width, ...numbers }) => markup`
      <g class="note-marker">
        <rect x="${x - width / 2}" width="${width}" height="${2 * radius}" rx="${radius}"/>
        <text x="${x}" y="${radius + LABEL_BASELINE_OFFSET_PT}">
          ${formatNoteMarker(numbers, localizer.formatNumber)}
        </text>
      </g>`,
  );
}

function renderPaths(layout: TrendChartLayout): Markup[] {
  const { noteGuidePath: guide, gapPath: gap, linePath: line, pointPaths } = layout;
  const { reading, ...markedPointPaths } = pointPaths;
  return Object.entries({ guide, reading, gap, line, ...markedPointPaths })
    .filter(([, path]) => path !== '')
    .map(([className, path]) => markup`<path class="${className}" d="${path}"/>`);
}

function renderPlot(model: TrendModel, series: Series, options: ChartOptions): Markup {
  const notes = options.hasNotes ? model.notes : [];
  const top = notes.length > 0 ? NOTE_MARKER_SIZE_PT : 0;
  const bottom = options.heightPt - (options.hasTimeLabels ? TIME_LABEL_HEIGHT_PT : 0);
  const plot = {
    x: 0,
    y: top,
    width: options.widthPt - VALUE_LABEL_WIDTH_PT,
    height: bottom - top,
  };
  const labelStyles: DateStyle[] = ['time', getTickStyle(model), 'monthYear'];
  const labelWidthPt = Math.max(...labelStyles.map(model.measureDatePt));
  const layout = layoutTrendChart({
    readings: series.readings,
    threshold: series.threshold,
    timeRange: model.timeRange,
    isDense: model.isDense,
    plot,
    notes,
    pointRadius: options.pointRadiusPt,
    noteMarkerSize: NOTE_MARKER_SIZE_PT,
    minTimeTickSpacing: labelWidthPt * TIME_TICK_SPACING_RATIO,
    minValueTickSpacing: MIN_VALUE_TICK_SPACING_PT,
  });
  const { band } = layout;
  return markup`
    ${band && markup`<rect class="band" y="${band.y}" width="${band.width}" height="${band.height}"/>`}
    ${renderValueAxis(model, layout, plot)}
    ${options.hasTimeLabels && renderTimeAxis(model, layout, options)}
    ${renderPaths(layout)}
    ${renderNoteMarkers(model, layout)}`;
}

export function layoutChart(model: TrendModel, series: Series, options: ChartOptions): Block {
  const { widthPt, heightPt } = options;
  const viewBox = `0 0 ${widthPt} ${heightPt}`;
  const renderEmptyChart = (): Markup => markup`
    <div class="empty-chart caption" style="height:${heightPt}pt">
      ${model.localizer.t('measures.notMeasured')}
    </div>`;
  const renderChart = (): Markup => markup`
    <svg class="${getChartClass(model)}" width="${widthPt}pt" height="${heightPt}pt" viewBox="${viewBox}">
      ${renderPlot(model, series, options)}
    </svg>`;
  return { heightPt, render: series.latest ? renderChart : renderEmptyChart };
}
