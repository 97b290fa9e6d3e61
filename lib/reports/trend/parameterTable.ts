import { max } from 'd3-array';

import { MISSING_VALUE } from '@/lib/i18n/formatters';
import { isGoodReading, type Reading } from '@/lib/trends/readings';

import { CONTENT_WIDTH_PT, type Series, type TrendModel } from './model';
import { allocateWidthsPt, getMaxHeightPt } from '../layout/blocks';
import { markup } from '../layout/markup';
import type { Row, Section } from '../layout/pagination';
import { CELL_PADDING_PT, createTableSection, layoutCell, ROW_PADDING_PT } from '../layout/table';
import {
  formatHeading,
  joinPhrases,
  measureTextPt,
  styleText,
  type Text,
  type TextStyleName,
} from '../layout/text';
import { dependsOnMarkers } from '../parts/parameters';
import { formatFlaggedValue, keepLeftToRight } from '../parts/phrases';

const COLUMN_NAMES = [
  'parameter',
  'latest',
  'baseline',
  'change',
  'median',
  'minMax',
  'setRange',
  'outsideRange',
] as const;

type ColumnName = (typeof COLUMN_NAMES)[number];

const FOOTNOTES = [
  { name: 'noisy', symbol: '*' },
  { name: 'edited', symbol: '†' },
  { name: 'earlier', symbol: '‡' },
] as const;

/** Returns the footnote symbols that apply to the latest, lowest or highest reading. */
function getSymbols(
  model: TrendModel,
  series: Series,
  role: 'latest' | 'lowest' | 'highest',
): string {
  const reading = series[role];
  if (!reading) return '';
  const applies = {
    noisy: !isGoodReading(reading),
    edited: reading.recording.edited && dependsOnMarkers(series),
    earlier: role === 'latest' && reading.recording !== model.recordings.at(-1),
  };
  return FOOTNOTES.map(({ name, symbol }) => (applies[name] ? symbol : '')).join('');
}

function formatCells(model: TrendModel, series: Series): Record<ColumnName, Text> {
  const { localizer } = model;
  const { t, formatNumber, formatChange } = localizer;
  const { latest, lowest, highest, threshold, change } = series;
  const formatSpan = (...ends: string[]): string =>
    keepLeftToRight(localizer, [...new Set(ends)].join(' – '));
  const formatExtreme = ({ value }: Reading, role: 'lowest' | 'highest'): string =>
    formatNumber(value) + getSymbols(model, series, role);
  const latestText =
    formatFlaggedValue(localizer, latest?.value ?? null, latest?.rangeSide ?? null) +
    getSymbols(model, series, 'latest');
  const outsideText = t('report.parameters.share', {
    part: formatNumber(series.aboveCount + series.belowCount),
    total: formatNumber(series.readings.length),
  });
  return {
    parameter: formatHeading(series.label, series.unit),
    latest: styleText(keepLeftToRight(localizer, latestText), latest?.rangeSide ? 'flagged' : ''),
    baseline: formatNumber(series.baseline?.value ?? null),
    change: change === null ? MISSING_VALUE : keepLeftToRight(localizer, formatChange(change)),
    median: formatNumber(series.median),
    minMax:
      lowest && highest
        ? formatSpan(formatExtreme(lowest, 'lowest'), formatExtreme(highest, 'highest'))
        : MISSING_VALUE,
    setRange: threshold
      ? formatSpan(formatNumber(threshold.minMs), formatNumber(threshold.maxMs))
      : '',
    outsideRange: threshold ? (latest ? outsideText : MISSING_VALUE) : '',
  };
}

function listColumnNames({ series }: TrendModel): ColumnName[] {
  const hasBaseline = series.some(({ baseline }) => baseline);
  const hasThreshold = series.some(({ threshold }) => threshold);
  return COLUMN_NAMES.filter((name) => {
    if (name === 'baseline' || name === 'change') return hasBaseline;
    return name === 'setRange' || name === 'outsideRange' ? hasThreshold : true;
  });
}

function writeFootnote(model: TrendModel): Text {
  const usedSymbols = model.series
    .flatMap((series) =>
      (['latest', 'lowest', 'highest'] as const).map((role) => getSymbols(model, series, role)),
    )
    .join('');
  return joinPhrases(
    FOOTNOTES.filter(({ symbol }) => usedSymbols.includes(symbol)).map(
      ({ name, symbol }) => `${symbol} ${model.localizer.t(`report.parameters.footnotes.${name}`)}`,
    ),
  );
}

export function createParameterTable(
  model: TrendModel,
  styleName: TextStyleName,
  minRowHeightPt: number,
): Section {
  const { t } = model.localizer;
  const names = listColumnNames(model);
  const headings = names.map((name) => t(`report.columns.${name}`));
  const rowCells = model.series.map((series) => formatCells(model, series));
  const naturalWidthsPt = names.map((name, index) => {
    const cellWidthPt = max(rowCells, (cells) => measureTextPt(cells[name], 'label')) as number;
    return Math.max(cellWidthPt, measureTextPt(headings[index], 'column')) + CELL_PADDING_PT;
  });
  const widthsPt = allocateWidthsPt(naturalWidthsPt, CONTENT_WIDTH_PT);

  const rows = model.series.map(({ isPrimary }, rowIndex): Row => {
    const blocks = names.map((name, index) =>
      layoutCell(rowCells[rowIndex][name], styleName, widthsPt[index]),
    );
    const heightPt = Math.max(minRowHeightPt, getMaxHeightPt(blocks) + ROW_PADDING_PT);
    const cells = blocks.map(
      (block, index) => markup`<td class="${index > 0 && 'right'}">${block.render()}</td>`,
    );
    return {
      heightPt,
      render: () =>
        markup`<tr class="${isPrimary && 'primary-row'}" style="height:${heightPt}pt">${cells}</tr>`,
    };
  });
  return createTableSection({
    title: t('report.parameters.title'),
    columns: headings.map((heading, index) => ({
      heading,
      widthPt: widthsPt[index],
      isNumeric: index > 0,
    })),
    rows,
    footnote: writeFootnote(model),
  });
}
