import { max, median, min, range } from 'd3-array';

import type { BeatSeries, EcgSignal } from '@/types/analysis';

import { clampValue } from './clampValue';
import { STANDARD_GAIN_MM_PER_MV, STANDARD_SPEED_MM_PER_S } from './ecgGrid';
import type { Size } from './geometry';
import { buildTracePath } from './tracePath';

export type SignalZoom = 1 | 2;

export interface AmplitudeRange {
  minUv: number;
  maxUv: number;
}

/** Calibrated ECG paper. Lengths are in points. */
export interface SignalPaper {
  pointsPerMm: number;
  pointsPerSecond: number;
  pointsPerMv: number;
  durationS: number;
  /** Includes the lead-in. */
  width: number;
  height: number;
  baselineY: number;
  tileCount: number;
}

const POINTS_PER_MM = 6;

/** A whole number of 5 mm squares at each zoom, so that the grids of adjacent tiles join. */
export const TILE_WIDTH_PT = 300;

/** The top of the paper, which holds the RR labels. */
export const RR_LANE_HEIGHT_PT = 30;

/** The paper before the first sample, which holds the calibration pulse. */
const LEAD_IN_S = 0.4;

/** A later R peak has its labels outside a narrow screen that shows the start of the paper. */
const MAX_VISIBLE_PEAK_S = 0.8;

const MIN_TRACE_HEIGHT_PT = 180;
const TRACE_MARGIN_PT = 12;
const COLUMN_WIDTH_PT = 0.5;

/** Long enough to hold a beat at 30 bpm, and the start-up transient. */
const AMPLITUDE_WINDOW_S = 2;
const ARTIFACT_AMPLITUDE_RATIO = 3;
const MAX_AMPLITUDE_UV = 4000;
const MIN_AMPLITUDE_UV = 100;

function computeExtremes(samplesUv: Float32Array): AmplitudeRange {
  let minUv = 0;
  let maxUv = 0;
  for (let index = 0; index < samplesUv.length; index++) {
    if (samplesUv[index] < minUv) minUv = samplesUv[index];
    if (samplesUv[index] > maxUv) maxUv = samplesUv[index];
  }
  return { minUv, maxUv };
}

function getSpanUv({ minUv, maxUv }: AmplitudeRange): number {
  return maxUv - minUv;
}

/** Returns the range that holds the beats. It ignores the start-up transient and artefacts. */
export function computeAmplitudeRange({ samplesUv, sampleRateHz }: EcgSignal): AmplitudeRange {
  const windowLength = Math.round(AMPLITUDE_WINDOW_S * sampleRateHz);
  const windows = range(windowLength, samplesUv.length, windowLength)
    .map((startIndex) => computeExtremes(samplesUv.subarray(startIndex, startIndex + windowLength)))
    .filter((extremes) => getSpanUv(extremes) > 0);
  const maxSpanUv = ARTIFACT_AMPLITUDE_RATIO * (median(windows, getSpanUv) ?? 0);
  const beatWindows = windows.filter((extremes) => getSpanUv(extremes) <= maxSpanUv);
  const clampAmplitude = (amplitudeUv = 0): number =>
    clampValue(Math.abs(amplitudeUv), MIN_AMPLITUDE_UV, MAX_AMPLITUDE_UV);
  return {
    minUv: -clampAmplitude(min(beatWindows, ({ minUv }) => minUv)),
    maxUv: clampAmplitude(max(beatWindows, ({ maxUv }) => maxUv)),
  };
}

/** The gain is fixed, so the paper grows taller to hold a tall beat. */
export function layoutSignalPaper(
  { samplesUv, sampleRateHz }: EcgSignal,
  amplitudeRange: AmplitudeRange,
  zoom: SignalZoom,
): SignalPaper {
  const pointsPerMm = POINTS_PER_MM * zoom;
  const pointsPerSecond = STANDARD_SPEED_MM_PER_S * pointsPerMm;
  const pointsPerMv = STANDARD_GAIN_MM_PER_MV * pointsPerMm;
  const beatHeight = (getSpanUv(amplitudeRange) / 1000) * pointsPerMv;
  const traceHeight = Math.max(MIN_TRACE_HEIGHT_PT, Math.ceil(beatHeight + 2 * TRACE_MARGIN_PT));
  const middleMv = (amplitudeRange.minUv + amplitudeRange.maxUv) / 2000;
  const durationS = samplesUv.length / sampleRateHz;
  const width = (LEAD_IN_S + durationS) * pointsPerSecond;
  return {
    pointsPerMm,
    pointsPerSecond,
    pointsPerMv,
    durationS,
    width,
    height: RR_LANE_HEIGHT_PT + traceHeight,
    baselineY: RR_LANE_HEIGHT_PT + traceHeight / 2 + middleMv * pointsPerMv,
    tileCount: Math.ceil(width / TILE_WIDTH_PT),
  };
}

/** Returns the scroll offset that shows the first included beat, past any start-up transient. */
export function getStartX(
  { pointsPerSecond }: SignalPaper,
  { rPeaksIdx, beatIncluded }: Pick<BeatSeries, 'rPeaksIdx' | 'beatIncluded'>,
  sampleRateHz: number,
): number {
  const firstPeakS = (rPeaksIdx.find((_, index) => beatIncluded[index]) ?? 0) / sampleRateHz;
  return firstPeakS > MAX_VISIBLE_PEAK_S ? (firstPeakS - LEAD_IN_S) * pointsPerSecond : 0;
}

/** Returns the left edge of a tile, measured from the first sample. */
export function getTileX(paper: SignalPaper, tileIndex: number): number {
  return tileIndex * TILE_WIDTH_PT - LEAD_IN_S * paper.pointsPerSecond;
}

/** Returns the 1 mV, 200 ms pulse that the first tile starts with. */
export function buildCalibrationPath(paper: SignalPaper): string {
  const { pointsPerMm, pointsPerMv, baselineY } = paper;
  const y = Math.max(baselineY, RR_LANE_HEIGHT_PT + pointsPerMv);
  return `M0,${y}h${2.5 * pointsPerMm}v${-pointsPerMv}h${5 * pointsPerMm}V${y}h${1.5 * pointsPerMm}`;
}

/** Returns the trace of one tile, with x measured from the tile's left edge. */
export function buildTilePath(signal: EcgSignal, paper: SignalPaper, tileIndex: number): string {
  return buildTracePath({
    ...signal,
    fromS: getTileX(paper, tileIndex) / paper.pointsPerSecond,
    toS: getTileX(paper, tileIndex + 1) / paper.pointsPerSecond,
    unitsPerSecond: paper.pointsPerSecond,
    unitsPerMv: paper.pointsPerMv,
    baselineY: paper.baselineY,
    columnWidth: COLUMN_WIDTH_PT,
    minY: 0,
    maxY: paper.height,
  });
}

/** Returns the whole recording, uncalibrated, with `amplitudeRange` stretched over `height`. */
export function buildOverviewPath(
  signal: EcgSignal,
  amplitudeRange: AmplitudeRange,
  { width, height }: Size,
): string {
  const durationS = signal.samplesUv.length / signal.sampleRateHz;
  const unitsPerUv = height / getSpanUv(amplitudeRange);
  return buildTracePath({
    ...signal,
    fromS: -LEAD_IN_S,
    toS: durationS,
    unitsPerSecond: width / (LEAD_IN_S + durationS),
    unitsPerMv: unitsPerUv * 1000,
    baselineY: amplitudeRange.maxUv * unitsPerUv,
    columnWidth: 1,
    minY: 0,
    maxY: height,
  });
}
