import { extent } from 'd3-array';

import { getVisibleWindow, type TimedBeat } from '@/lib/charts/beatWindow';
import {
  buildMedianBeatPath,
  getBeatSamples,
  type MedianBeatScales,
} from '@/lib/charts/medianBeat';
import type { Localizer } from '@/lib/i18n/localizer';

import { type Calibration, type EcgPaperSize, layoutEcgPaper } from './ecgPaper';
import { markup, type Markup } from '../layout/markup';
import type { Block } from '../layout/pagination';

/** One scale for all the beats that are compared. */
export type BeatPanelScale = Calibration & EcgPaperSize & MedianBeatScales;

/** In order of preference. The first two have the proportions of a standard ECG. */
const CALIBRATIONS: Calibration[] = [
  { speedMmPerS: 100, gainMmPerMv: 40 },
  { speedMmPerS: 50, gainMmPerMv: 20 },
  { speedMmPerS: 50, gainMmPerMv: 10 },
  { speedMmPerS: 25, gainMmPerMv: 10 },
  { speedMmPerS: 50, gainMmPerMv: 5 },
  { speedMmPerS: 25, gainMmPerMv: 5 },
  { speedMmPerS: 25, gainMmPerMv: 2 },
];
const SMALLEST_CALIBRATION: Calibration = { speedMmPerS: 25, gainMmPerMv: 1 };
const TOP_MARGIN_MM = 1;
/** The band under the trace that holds the QT bracket and its label. */
const BRACKET_HEIGHT_MM = 4;
const BRACKET_RISE_MM = 7;
const BRACKET_BOTTOM_MARGIN_MM = 0.6;
/** From the bottom of the bracket up to its bar, and to the baseline of its label. */
const BAR_OFFSET_MM = 0.8;
const LABEL_OFFSET_MM = 1.6;

/** Returns the largest round speed and gain at which each of `beats` fits whole in `size`. */
export function fitBeatPanelScale(beats: TimedBeat[], size: EcgPaperSize): BeatPanelScale {
  const samples = beats.flatMap((beat) => getBeatSamples(beat, getVisibleWindow(beat)));
  const [fromS = 0, toS = 0] = extent(samples, ({ timeMs }) => timeMs / 1000);
  const [minMv = 0, maxMv = 0] = extent(samples, ({ valueUv }) => valueUv / 1000);
  const traceHeightMm = size.heightMm - TOP_MARGIN_MM - BRACKET_HEIGHT_MM;

  const isFitting = (calibration: Calibration): boolean =>
    calibration.speedMmPerS * (toS - fromS) <= size.widthMm &&
    calibration.gainMmPerMv * (maxMv - minMv) <= traceHeightMm;
  const { speedMmPerS, gainMmPerMv } = CALIBRATIONS.find(isFitting) ?? SMALLEST_CALIBRATION;
  const rPeakXMm = size.widthMm / 2 - (speedMmPerS * (fromS + toS)) / 2;
  const baselineYMm = Math.round(
    TOP_MARGIN_MM + (traceHeightMm + gainMmPerMv * (minMv + maxMv)) / 2,
  );
  return {
    ...size,
    speedMmPerS,
    gainMmPerMv,
    getX: (timeMs) => rPeakXMm + (speedMmPerS * timeMs) / 1000,
    getY: (valueUv) => baselineYMm - (gainMmPerMv * valueUv) / 1000,
  };
}

function renderQtBracket(
  { t, formatNumber }: Localizer,
  { markers: { qrsOn, tEnd } }: TimedBeat,
  { getX, getY, heightMm }: BeatPanelScale,
): Markup | null {
  if (qrsOn === null || tEnd === null) return null;
  const [left, right] = [getX(qrsOn), getX(tEnd)];
  const top = Math.max(TOP_MARGIN_MM, getY(0) - BRACKET_RISE_MM);
  const bottom = heightMm - BRACKET_BOTTOM_MARGIN_MM;
  const label = t('report.beats.qt', { value: formatNumber(tEnd - qrsOn) });
  return markup`
    <g class="span">
      <path d="M${left},${top}V${bottom}M${right},${top}V${bottom}m0,-${BAR_OFFSET_MM}H${left}"/>
      <text x="${(left + right) / 2}" y="${bottom - LABEL_OFFSET_MM}">${label}</text>
    </g>`;
}

export function layoutBeatPanel(
  localizer: Localizer,
  beat: TimedBeat,
  scale: BeatPanelScale,
): Block {
  return layoutEcgPaper(scale, () => [
    renderQtBracket(localizer, beat, scale),
    markup`<path class="ink" d="${buildMedianBeatPath(beat, scale, getVisibleWindow(beat))}"/>`,
  ]);
}
