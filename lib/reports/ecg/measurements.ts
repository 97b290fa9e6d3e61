import { MISSING_VALUE } from '@/lib/i18n/formatters';
import type { RecordingDetail } from '@/types/recording';

import { allocateWidthsPt, arrangeColumns, createSpacer, stackBlocks } from '../layout/blocks';
import type { Block } from '../layout/pagination';
import { joinPhrases, layoutText, measureTextPt } from '../layout/text';
import { PT_PER_MM } from '../paper';
import { fitBeatPanelScale, layoutBeatPanel } from '../parts/beatPanel';
import { formatCalibration } from '../parts/ecgPaper';
import { type Fact, layoutFacts } from '../parts/facts';
import { layoutFigure } from '../parts/figure';
import { listParameters, type ParameterValues } from '../parts/parameters';
import { formatNumberRange, formatWatchLabel } from '../parts/phrases';
import type { RenderSettings } from '../types';

const BEAT_PANEL_SIZE = { widthMm: 55, heightMm: 30 };
const PANEL_GAP_PT = 16;
const VALUE_GAP_PT = 5;

export function getParameterValues({ analysis, hrv }: RecordingDetail): ParameterValues {
  return { ...analysis, sdnnMs: hrv?.sdnnMs ?? null, rmssdMs: hrv?.rmssdMs ?? null };
}

function listFacts(
  { localizer }: RenderSettings,
  { recording, analysis }: RecordingDetail,
): Fact[] {
  const { t, formatNumber } = localizer;
  const { source, leadLabel, deviceClassification, durationS, sampleRateHz } = recording;
  const length = t('ecgReport.facts.lengthValue', {
    duration: formatNumber(durationS),
    rate: formatNumber(sampleRateHz, Number.isInteger(sampleRateHz) ? 0 : 1),
  });
  const beatsUsed = t('ecgReport.facts.beatsUsed', {
    count: analysis.beatIncluded.length,
    used: formatNumber(analysis.beatIncluded.filter(Boolean).length),
    total: formatNumber(analysis.beatIncluded.length),
  });
  return [
    {
      label: t('report.columns.source'),
      value: t('ecgReport.facts.sourceValue', {
        source: t(`measures.sources.${source}`),
        lead: leadLabel,
      }),
    },
    {
      label: t('ecgReport.facts.watchLabel'),
      value: deviceClassification
        ? formatWatchLabel(localizer, deviceClassification)
        : MISSING_VALUE,
    },
    { label: t('ecgReport.facts.length'), value: sampleRateHz === null ? MISSING_VALUE : length },
    {
      label: t('ecgReport.facts.signal'),
      value: joinPhrases([
        t(`measures.quality.${analysis.quality}`),
        analysis.quality !== 'unreadable' && beatsUsed,
      ]),
    },
  ];
}

function layoutValues(settings: RenderSettings, detail: RecordingDetail, widthPt: number): Block {
  const { localizer } = settings;
  const parameters = listParameters(settings);
  const values = { ...getParameterValues(detail), outOfRange: detail.analysis.outOfRange };
  const figures = parameters.map((parameter) => layoutFigure(localizer, parameter, values));
  // A figure never wraps, so only the labels compete for the width that the figures leave.
  const extraWidthsPt = allocateWidthsPt(
    parameters.map(({ label }, index) =>
      Math.max(0, measureTextPt(label, 'caption') - figures[index].widthPt),
    ),
    figures.reduce((sparePt, figure) => sparePt - figure.widthPt - VALUE_GAP_PT, widthPt),
  );
  const arrangeLine = (layoutItem: (index: number, columnWidthPt: number) => Block): Block =>
    arrangeColumns(
      figures.map((figure, index) => {
        const columnWidthPt = figure.widthPt + Math.max(0, extraWidthsPt[index]);
        return { widthPt: columnWidthPt, block: layoutItem(index, columnWidthPt) };
      }),
      'bottom',
    );
  const ranges = parameters.map(({ threshold }) =>
    threshold ? formatNumberRange(localizer, threshold.minMs, threshold.maxMs) : '',
  );
  return stackBlocks([
    arrangeLine((index, columnWidthPt) =>
      layoutText(parameters[index].label, 'caption', columnWidthPt),
    ),
    createSpacer(1.5),
    arrangeLine((index) => figures[index].block),
    createSpacer(1.5),
    arrangeLine((index, columnWidthPt) => layoutText(ranges[index], 'caption', columnWidthPt)),
  ]);
}

/** Returns the facts, values and median beat. An unreadable recording has only its facts. */
export function layoutMeasurements(
  settings: RenderSettings,
  detail: RecordingDetail,
  widthPt: number,
): Block {
  const { localizer } = settings;
  const facts = listFacts(settings, detail);
  if (detail.analysis.quality === 'unreadable') return layoutFacts(facts, widthPt);

  const panelWidthPt = BEAT_PANEL_SIZE.widthMm * PT_PER_MM;
  const textWidthPt = widthPt - panelWidthPt - PANEL_GAP_PT;
  const scale = fitBeatPanelScale([detail.analysis], BEAT_PANEL_SIZE);
  const caption = joinPhrases([
    localizer.t('ecgReport.medianBeat'),
    formatCalibration(localizer, scale),
  ]);
  const text = [
    layoutFacts(facts, textWidthPt),
    createSpacer(12),
    layoutValues(settings, detail, textWidthPt),
  ];
  const panel = [
    layoutBeatPanel(localizer, detail.analysis, scale),
    createSpacer(2.25),
    layoutText(caption, 'caption', panelWidthPt),
  ];
  return arrangeColumns([
    { widthPt: textWidthPt, block: stackBlocks(text) },
    { widthPt: panelWidthPt, block: stackBlocks(panel) },
  ]);
}
