import { layoutChart } from './chart';
import { layoutChartHeading } from './legend';
import { CONTENT_WIDTH_PT, type TrendModel } from './model';
import { createSpacer, stackBlocks } from '../layout/blocks';
import type { Block } from '../layout/pagination';
import {
  formatHeading,
  isolateText,
  joinText,
  layoutText,
  styleText,
  TEXT_STYLES,
} from '../layout/text';

/** The share of the plots' height that heart rate takes. */
const HEART_RATE_HEIGHT_RATIO = 0.3;
const MIN_HEART_RATE_HEIGHT_PT = 45;
const MAX_NOTE_KEY_LINE_COUNT = 3;
/** Covers the padding of a note's number. */
const BADGE_ALLOWANCE_PT = 6;

/** Repeats the notes under the chart when all of them fit in a few lines. */
function layoutNoteKey({ notes, localizer, dateStyle }: TrendModel): Block[] {
  if (notes.length === 0 || notes.length > MAX_NOTE_KEY_LINE_COUNT) return [];
  const lines = notes.map(({ number, recording }) => {
    const parts = [
      styleText(localizer.formatNumber(number), 'badge'),
      styleText(localizer.formatDate(recording.startedAt, dateStyle), 'muted'),
      isolateText(recording.notes.trim()),
    ];
    return layoutText(joinText(parts, '\u2002'), 'compact', CONTENT_WIDTH_PT - BADGE_ALLOWANCE_PT);
  });
  const key = stackBlocks(lines);
  const isShort = key.heightPt <= MAX_NOTE_KEY_LINE_COUNT * TEXT_STYLES.compact.lineHeightPt;
  return isShort ? [createSpacer(3), key] : [];
}

/**
 * Returns the QTc chart with heart rate beneath it, their plots together `plotsHeightPt` tall.
 * Without any QTc, heart rate takes the whole height and the notes.
 */
export function layoutMainCharts(
  model: TrendModel,
  plotsHeightPt: number,
  hasNoteKey: boolean,
): Block {
  const { qtc, heartRate } = model;
  const mainSeries = qtc.latest ? qtc : heartRate;
  const heading = layoutChartHeading(model, {
    title: formatHeading(mainSeries.label, mainSeries.unit),
    series: [mainSeries],
    hasNotes: model.notes.length > 0,
  });
  const noteKey = hasNoteKey ? layoutNoteKey(model) : [];
  const options = {
    widthPt: CONTENT_WIDTH_PT,
    heightPt: plotsHeightPt,
    pointRadiusPt: 2.2,
    hasTimeLabels: true,
    hasNotes: true,
  };
  if (!qtc.latest)
    return stackBlocks([heading, layoutChart(model, heartRate, options), ...noteKey]);

  const heightPt = Math.max(
    MIN_HEART_RATE_HEIGHT_PT,
    Math.round(plotsHeightPt * HEART_RATE_HEIGHT_RATIO),
  );
  return stackBlocks([
    heading,
    layoutChart(model, qtc, {
      ...options,
      heightPt: plotsHeightPt - heightPt,
      hasTimeLabels: false,
    }),
    createSpacer(4.5),
    layoutText(formatHeading(heartRate.label, heartRate.unit), 'label', CONTENT_WIDTH_PT),
    layoutChart(model, heartRate, { ...options, heightPt, hasNotes: false }),
    ...noteKey,
  ]);
}
