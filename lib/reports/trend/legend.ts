import { buildSymbolPath, type PointPaths } from '@/lib/charts/trendPoints';

import { getChartClass } from './chart';
import { CONTENT_WIDTH_PT, type Series, type TrendModel } from './model';
import { arrangeColumns, createSpacer, stackBlocks } from '../layout/blocks';
import { markup, type Markup } from '../layout/markup';
import type { Block } from '../layout/pagination';
import { layoutText, measureTextPt, type Text, TEXT_STYLES } from '../layout/text';

interface LegendItem {
  label: string;
  symbol: Markup;
}

const SYMBOL_SIZE_PT = 9;
const POINT_RADIUS_PT = 2.3;
/** Smaller, so that its ring fits the symbol. */
const EDITED_POINT_RADIUS_PT = 1.8;
const ITEM_GAP_PT = 7;
const LABEL_GAP_PT = 2;

const BAND_SYMBOL = markup`
  <rect class="band" y="1" width="9" height="7"/><path class="limit" d="M0,1h9M0,8h9"/>`;
const LINE_SYMBOL = markup`<path class="line" d="M0,4.5h9"/>`;
const NOTE_SYMBOL = markup`
  <path class="guide" d="M4.5,9V4"/><g class="note-marker"><rect x="2" width="5" height="5" rx="2.5"/></g>`;

function renderPointSymbol(kind: keyof PointPaths): Markup {
  const center = { x: SYMBOL_SIZE_PT / 2, y: SYMBOL_SIZE_PT / 2 };
  const radiusPt = kind === 'edited' ? EDITED_POINT_RADIUS_PT : POINT_RADIUS_PT;
  const symbol = markup`<path class="${kind}" d="${buildSymbolPath(kind, center, radiusPt)}"/>`;
  if (kind !== 'edited') return symbol;
  return markup`${symbol}<path class="reading" d="${buildSymbolPath('reading', center, radiusPt)}"/>`;
}

/** Lists only the symbols that the charts of `series` use. */
function listLegendItems(model: TrendModel, series: Series[], hasNotes: boolean): LegendItem[] {
  const { t } = model.localizer;
  const items = [
    {
      label: t(model.isDense ? 'report.legend.dailyMedian' : 'report.legend.reading'),
      symbol: renderPointSymbol('reading'),
    },
    model.hasWeeklyLine && { label: t('report.legend.weeklyMedian'), symbol: LINE_SYMBOL },
    series.some(({ aboveCount, belowCount }) => aboveCount + belowCount > 0) && {
      label: t('report.columns.outsideRange'),
      symbol: renderPointSymbol('outOfRange'),
    },
    model.recordings.some(({ quality }) => quality === 'noisy') && {
      label: t('measures.quality.noisy'),
      symbol: renderPointSymbol('noisy'),
    },
    model.recordings.some(({ edited }) => edited) && {
      label: t('measures.edited'),
      symbol: renderPointSymbol('edited'),
    },
    hasNotes && { label: t('report.columns.note'), symbol: NOTE_SYMBOL },
    series.some(({ threshold }) => threshold) && {
      label: t('report.columns.setRange'),
      symbol: BAND_SYMBOL,
    },
  ];
  return items.filter((item) => item !== false);
}

function layoutLegend(items: LegendItem[], chartClass: string, widthPt: number): Block {
  const symbolWidthPt = ITEM_GAP_PT + SYMBOL_SIZE_PT + LABEL_GAP_PT;
  let lineCount = 1;
  let lineWidthPt = 0;
  for (const { label } of items) {
    const itemWidthPt = symbolWidthPt + measureTextPt(label, 'caption');
    lineWidthPt += itemWidthPt;
    if (lineWidthPt > widthPt) [lineCount, lineWidthPt] = [lineCount + 1, itemWidthPt];
  }
  const viewBox = `0 0 ${SYMBOL_SIZE_PT} ${SYMBOL_SIZE_PT}`;
  const entries = items.map(
    ({ label, symbol }) => markup`
      <span style="margin-inline-start:${ITEM_GAP_PT}pt;gap:${LABEL_GAP_PT}pt">
        <svg class="${chartClass}" width="${SYMBOL_SIZE_PT}pt" viewBox="${viewBox}">${symbol}</svg>
        ${label}
      </span>`,
  );
  return {
    heightPt: lineCount * TEXT_STYLES.caption.lineHeightPt,
    render: () => markup`<div class="legend caption">${entries}</div>`,
  };
}

/** Returns `title` with the legend for the charts of `series` at the other end of the line. */
export function layoutChartHeading(
  model: TrendModel,
  { title, series, hasNotes }: { title: Text; series: Series[]; hasNotes: boolean },
): Block {
  const titleWidthPt = Math.min(measureTextPt(title, 'heading'), CONTENT_WIDTH_PT / 2);
  const legendWidthPt = CONTENT_WIDTH_PT - titleWidthPt;
  const columns = [
    { widthPt: titleWidthPt, block: layoutText(title, 'heading', titleWidthPt) },
    {
      widthPt: legendWidthPt,
      block: layoutLegend(
        listLegendItems(model, series, hasNotes),
        getChartClass(model),
        legendWidthPt,
      ),
    },
  ];
  return stackBlocks([arrangeColumns(columns, 'bottom'), createSpacer(3)]);
}
