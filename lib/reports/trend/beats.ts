import { getMissingValueReason } from '@/lib/measures/labels';
import type { MeasureStatistics } from '@/lib/trends/statistics';
import type { RecordingSummary } from '@/types/recording';

import { arrangeColumns, createSpacer, getMaxHeightPt, stackBlocks } from '../layout/blocks';
import type { Block } from '../layout/pagination';
import { joinPhrases, layoutText } from '../layout/text';
import { PT_PER_MM } from '../paper';
import { fitBeatPanelScale, layoutBeatPanel } from '../parts/beatPanel';
import { type Calibration, type EcgPaperSize, formatCalibration } from '../parts/ecgPaper';
import { layoutFigure } from '../parts/figure';
import type { DetailLookup } from '../types';
import { CONTENT_WIDTH_PT, type TrendModel } from './model';

interface FeaturedBeat {
  recording: RecordingSummary;
  role: 'baseline' | 'first' | 'highest' | 'latest';
}

/** For one, two and three panels. */
const PANEL_SIZES: EcgPaperSize[] = [
  { widthMm: 185, heightMm: 45 },
  { widthMm: 90, heightMm: 30 },
  { widthMm: 55, heightMm: 30 },
];
const WIDEST_CALIBRATION: Calibration = { speedMmPerS: 100, gainMmPerMv: 40 };
const GAP_PT = 3;

/**
 * Returns the recordings whose median beats page 1 compares. `recordings` is oldest first.
 * Without any QTc they are the first and the latest readable ones.
 */
export function selectFeaturedBeats(
  recordings: RecordingSummary[],
  { readings, baseline, highest }: MeasureStatistics,
): FeaturedBeat[] {
  const candidates =
    readings.length > 0
      ? readings.map(({ recording }) => recording)
      : recordings.filter(({ quality }) => quality !== 'unreadable');
  const beats: FeaturedBeat[] = [];
  if (baseline) beats.push({ role: 'baseline', recording: baseline.recording });
  else if (candidates.length > 1) beats.push({ role: 'first', recording: candidates[0] });
  if (highest && candidates.length > 2)
    beats.push({ role: 'highest', recording: highest.recording });
  const latest = candidates.at(-1);
  return latest ? [...beats, { role: 'latest', recording: latest }] : [];
}

function layoutPanelHeader(
  model: TrendModel,
  { recording, role }: FeaturedBeat,
  widthPt: number,
): Block {
  const { localizer, qtc, heartRate } = model;
  const { t, formatDate, formatNumber } = localizer;
  const figure = layoutFigure(localizer, qtc, recording, {
    prefix: qtc.shortLabel,
    alignment: 'end',
  });
  const title = t(`report.beats.${role}`);
  const details = joinPhrases([
    `${formatDate(recording.startedAt, model.dateStyle)} ${formatDate(recording.startedAt, 'time')}`,
    t('report.beats.heartRate', { value: formatNumber(heartRate.getValue(recording)) }),
    recording.quality === 'noisy' && t('measures.quality.noisy'),
    recording.edited && t('measures.edited'),
    recording.qtcMs === null && getMissingValueReason(t, recording, 'QTc'),
  ]);
  const titleWidthPt = widthPt - figure.widthPt - GAP_PT;
  const titleLine = arrangeColumns(
    [{ widthPt: titleWidthPt, block: layoutText(title, 'label', titleWidthPt) }, figure],
    'bottom',
  );
  return stackBlocks([titleLine, layoutText(details, 'caption', widthPt), createSpacer(GAP_PT)]);
}

function layoutCaption({ localizer, qtc }: TrendModel, calibration: Calibration): Block {
  const text = joinPhrases([
    localizer.t('report.beats.caption', { measure: qtc.label }),
    formatCalibration(localizer, calibration),
  ]);
  return stackBlocks([createSpacer(GAP_PT), layoutText(text, 'caption', CONTENT_WIDTH_PT)]);
}

/** Returns `null` when no recording is readable. The height does not depend on `getDetail`. */
export function layoutBeats(model: TrendModel, getDetail: DetailLookup): Block | null {
  const featuredBeats = selectFeaturedBeats(model.recordings, model.qtc);
  if (featuredBeats.length === 0) return null;
  const size = PANEL_SIZES[featuredBeats.length - 1];
  const widthPt = size.widthMm * PT_PER_MM;
  const headers = featuredBeats.map((beat) => layoutPanelHeader(model, beat, widthPt));
  const arrangePanels = (blocks: Block[]): Block =>
    arrangeColumns(blocks.map((block) => ({ widthPt, block })));
  return {
    heightPt:
      getMaxHeightPt(headers) +
      Math.ceil(size.heightMm * PT_PER_MM) +
      layoutCaption(model, WIDEST_CALIBRATION).heightPt,
    render: () => {
      const beats = featuredBeats.map(({ recording: { id, medianRrMs } }) => ({
        ...getDetail(id),
        medianRrMs,
      }));
      const scale = fitBeatPanelScale(beats, size);
      const panels = beats.map((beat) => layoutBeatPanel(model.localizer, beat, scale));
      return stackBlocks([
        arrangePanels(headers),
        arrangePanels(panels),
        layoutCaption(model, scale),
      ]).render();
    },
  };
}
