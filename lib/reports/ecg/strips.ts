import { extent, range } from 'd3-array';

import { clampValue } from '@/lib/charts/clampValue';
import {
  MAJOR_GRID_MM,
  STANDARD_GAIN_MM_PER_MV,
  STANDARD_SPEED_MM_PER_S,
} from '@/lib/charts/ecgGrid';
import { buildTracePath } from '@/lib/charts/tracePath';
import type { Localizer } from '@/lib/i18n/localizer';
import type { Analysis, EcgSignal } from '@/types/analysis';

import { markup, type Markup } from '../layout/markup';
import type { Block } from '../layout/pagination';
import { PT_PER_MM } from '../paper';
import { layoutEcgPaper } from '../parts/ecgPaper';

export interface Trace {
  signal: EcgSignal;
  durationS: number;
  analysis: Analysis;
}

interface Strip {
  fromS: number;
  toS: number;
  topMm: number;
  heightMm: number;
  baselineMm: number;
}

export const STRIPS_PER_PAGE = 3;
export const STRIP_DURATION_S = 10;
/** The space for the calibration pulse, before the trace. */
const LEAD_IN_MM = 10;
export const PAPER_WIDTH_MM = LEAD_IN_MM + STRIP_DURATION_S * STANDARD_SPEED_MM_PER_S;

/** A "30 s" recording can last 30.02 s. Such a rest runs into the margin, not onto a new page. */
const MAX_OVERRUN_S = 0.2;
const MAX_STRIP_HEIGHT_MM = 40;
const MIN_STRIP_HEIGHT_MM = 20;
/** How much taller than the median beat a single beat can be. */
const BEAT_VARIATION_RATIO = 1.1;
/** Whole units of 0.05 mm (2 ms, 5 µV) keep the path short. */
const TRACE_UNITS_PER_MM = 20;
const TRACE_COLUMN_MM = 0.25;
const TRACE_STROKE_MM = 0.26;
/** The calibration pulse lasts 200 ms and has a short baseline on each side. */
const PULSE_WIDTH_MM = 0.2 * STANDARD_SPEED_MM_PER_S;
const PULSE_BASELINE_MM = 1.5;
/** From the grid line of its second and the bottom of the strip. */
const TIME_LABEL_OFFSET_MM = { x: 0.6, y: -1.5 };
/** The cross that marks an excluded beat. */
const CROSS_SIZE_MM = 1.4;
const CROSS_TOP_MM = 1.8;

export function countStrips(durationS: number): number {
  return durationS > 0 ? Math.max(1, Math.ceil((durationS - MAX_OVERRUN_S) / STRIP_DURATION_S)) : 0;
}

/**
 * Returns the y of 0 mV in each strip. It centres the median beat, on a major line. A beat that is
 * taller than a strip moves the outer baselines inward, so that the paper's edge does not cut it.
 */
function listBaselinesMm(
  { templateUv }: Analysis,
  stripHeightMm: number,
  rowCount: number,
): number[] {
  const [minMm = 0, maxMm = 0] = extent(
    templateUv,
    (valueUv) => (valueUv / 1000) * STANDARD_GAIN_MM_PER_MV,
  );
  const snappedMm = Math.round((stripHeightMm + minMm + maxMm) / 2 / MAJOR_GRID_MM) * MAJOR_GRID_MM;
  const offsetMm = clampValue(snappedMm, STANDARD_GAIN_MM_PER_MV, stripHeightMm - MAJOR_GRID_MM);
  if (rowCount === 1) return [offsetMm];
  const paperHeightMm = rowCount * stripHeightMm;
  const firstMm = Math.min(paperHeightMm / 2, Math.max(offsetMm, maxMm * BEAT_VARIATION_RATIO));
  const lastMm = Math.max(
    firstMm,
    paperHeightMm - Math.max(stripHeightMm - offsetMm, -minMm * BEAT_VARIATION_RATIO),
  );
  return range(rowCount).map((rowIndex) =>
    Math.round(firstMm + ((lastMm - firstMm) * rowIndex) / (rowCount - 1)),
  );
}

function getXMm({ fromS }: Strip, timeS: number): number {
  return LEAD_IN_MM + (timeS - fromS) * STANDARD_SPEED_MM_PER_S;
}

function renderTimeLabels({ t, formatNumber }: Localizer, strip: Strip): Markup[] {
  const lastS = Math.min(strip.toS, strip.fromS + STRIP_DURATION_S);
  const yMm = strip.topMm + strip.heightMm + TIME_LABEL_OFFSET_MM.y;
  return range(strip.fromS, lastS).map(
    (timeS) => markup`
      <text class="second" x="${getXMm(strip, timeS) + TIME_LABEL_OFFSET_MM.x}" y="${yMm}">
        ${t('ecgReport.seconds', { value: formatNumber(timeS) })}
      </text>`,
  );
}

function renderCross(centerXMm: number, topMm: number): Markup {
  const size = CROSS_SIZE_MM;
  return markup`M${centerXMm - size / 2},${topMm}l${size},${size}m0-${size}l-${size},${size}`;
}

function renderExcludedBeats({ analysis, signal }: Trace, strip: Strip): Markup | false {
  const crosses = analysis.rPeaksIdx
    .filter((_, beatIndex) => !analysis.beatIncluded[beatIndex])
    .map((sampleIndex) => sampleIndex / signal.sampleRateHz)
    .filter((timeS) => timeS >= strip.fromS && timeS < strip.toS)
    .map((timeS) => renderCross(getXMm(strip, timeS), strip.topMm + CROSS_TOP_MM));
  return crosses.length > 0 && markup`<path class="excluded" d="${crosses}"/>`;
}

/** A tall beat may cross into the next strip, as on any ECG. Only the paper's edge limits it. */
function renderTrace({ signal }: Trace, strip: Strip, paperHeightMm: number): Markup {
  const path = buildTracePath({
    ...signal,
    fromS: strip.fromS,
    toS: strip.toS,
    unitsPerSecond: STANDARD_SPEED_MM_PER_S * TRACE_UNITS_PER_MM,
    unitsPerMv: STANDARD_GAIN_MM_PER_MV * TRACE_UNITS_PER_MM,
    baselineY: strip.baselineMm * TRACE_UNITS_PER_MM,
    columnWidth: TRACE_COLUMN_MM * TRACE_UNITS_PER_MM,
    minY: 0,
    maxY: paperHeightMm * TRACE_UNITS_PER_MM,
    fractionDigits: 0,
  });
  const pulseHeightMm = STANDARD_GAIN_MM_PER_MV;
  const pulsePath = `M1,${strip.baselineMm}h${PULSE_BASELINE_MM}v-${pulseHeightMm}h${PULSE_WIDTH_MM}v${pulseHeightMm}h${PULSE_BASELINE_MM}`;
  return markup`
    <path class="ink" d="${pulsePath}"/>
    <g class="ink" transform="translate(${LEAD_IN_MM}) scale(${1 / TRACE_UNITS_PER_MM})">
      <path class="trace" stroke-width="${TRACE_STROKE_MM * TRACE_UNITS_PER_MM}" d="${path}"/>
    </g>`;
}

/** Returns the strips of the recording's page `pageIndex`, as tall as `availablePt` allows. */
export function layoutStrips(
  localizer: Localizer,
  trace: Trace,
  pageIndex: number,
  availablePt: number,
): Block {
  const fittingMm =
    Math.floor(availablePt / PT_PER_MM / STRIPS_PER_PAGE / MAJOR_GRID_MM) * MAJOR_GRID_MM;
  const heightMm = clampValue(fittingMm, MIN_STRIP_HEIGHT_MM, MAX_STRIP_HEIGHT_MM);
  const stripCount = countStrips(trace.durationS);
  const firstIndex = pageIndex * STRIPS_PER_PAGE;
  const rowCount = Math.min(STRIPS_PER_PAGE, stripCount - firstIndex);
  const baselinesMm = listBaselinesMm(trace.analysis, heightMm, rowCount);
  const strips = range(firstIndex, firstIndex + rowCount).map((stripIndex, rowIndex): Strip => ({
    fromS: stripIndex * STRIP_DURATION_S,
    toS: stripIndex === stripCount - 1 ? trace.durationS : (stripIndex + 1) * STRIP_DURATION_S,
    topMm: rowIndex * heightMm,
    heightMm,
    baselineMm: baselinesMm[rowIndex],
  }));
  const paperHeightMm = strips.length * heightMm;
  return layoutEcgPaper({ widthMm: PAPER_WIDTH_MM, heightMm: paperHeightMm }, () =>
    strips.map((strip) => [
      renderTimeLabels(localizer, strip),
      renderExcludedBeats(trace, strip),
      renderTrace(trace, strip, paperHeightMm),
    ]),
  );
}
