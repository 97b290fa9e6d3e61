import { computeIntervals } from '@/lib/ecg';
import { getMeasureValue } from '@/lib/measures/measures';
import type { BeatSeries, MarkerName, Markers } from '@/types/analysis';

import { CYCLE_RATIO_AFTER_R, CYCLE_RATIO_BEFORE_R } from './beatWindow';
import { getWaveSpans, type WaveSpan } from './medianBeat';

export const INTERVAL_LANES = ['P', 'PR', 'QRS', 'T', 'QT'] as const;

export type IntervalLane = (typeof INTERVAL_LANES)[number];

export interface Span {
  x: number;
  width: number;
}

/** The outer span covers both the interval and its text. */
export interface IntervalLabel extends Span {
  interval: Span;
  durationMs: number;
}

export interface LaneLabel extends IntervalLabel {
  lane: IntervalLane;
}

/** Each x is in points from the start of the recording. */
export interface SignalAnnotations {
  waves: WaveSpan[];
  excludedBeats: Span[];
  /** The text follows the interval. */
  laneLabels: LaneLabel[];
  /** The text is centred on the interval. */
  rrLabels: IntervalLabel[];
}

export interface AnnotationOptions {
  sampleRateHz: number;
  pointsPerSecond: number;
  laneLabelWidth: number;
  rrLabelWidth: number;
}

export const LABEL_GAP_PT = 5;

const LANE_START_MARKERS: Record<IntervalLane, MarkerName> = {
  P: 'pOn',
  PR: 'pOn',
  QRS: 'qrsOn',
  T: 'qrsOff',
  QT: 'qrsOn',
};

/** Keeps each span that starts after the previously kept span has ended. */
function dropOverlappingSpans<Item extends Span>(spans: Item[]): Item[] {
  const keptSpans: Item[] = [];
  let freeX = 0;
  for (const span of spans) {
    if (span.x < freeX) continue;
    keptSpans.push(span);
    freeX = span.x + span.width;
  }
  return keptSpans;
}

function listLaneLabels(peakX: number, markers: Markers, options: AnnotationOptions): LaneLabel[] {
  const pointsPerMs = options.pointsPerSecond / 1000;
  const intervals = computeIntervals(markers);
  return INTERVAL_LANES.flatMap((lane) => {
    const startMs = markers[LANE_START_MARKERS[lane]];
    const durationMs = getMeasureValue(intervals, lane);
    if (startMs === null || durationMs === null) return [];
    const interval = { x: peakX + startMs * pointsPerMs, width: durationMs * pointsPerMs };
    const width = interval.width + options.laneLabelWidth + 2 * LABEL_GAP_PT;
    return { x: interval.x, width, interval, durationMs, lane };
  });
}

/** Only labels in the same lane can collide, so the widest one sets the distance between beats. */
function labelBeats(peaksX: number[], markers: Markers, options: AnnotationOptions): LaneLabel[] {
  const width = Math.max(0, ...listLaneLabels(0, markers, options).map((label) => label.width));
  const labelledBeats = dropOverlappingSpans(peaksX.map((x) => ({ x, width })));
  return labelledBeats.flatMap(({ x }) => listLaneLabels(x, markers, options));
}

function listRrLabels(beats: BeatSeries, peaksX: number[], labelWidth: number): IntervalLabel[] {
  return beats.rrMs.flatMap((rrMs, index) => {
    if (rrMs === null || !beats.beatIncluded[index] || !beats.beatIncluded[index + 1]) return [];
    // Whole points make adjacent intervals meet exactly.
    const [startX, endX] = [Math.round(peaksX[index]), Math.round(peaksX[index + 1])];
    const interval = { x: startX, width: endX - startX };
    const width = Math.max(interval.width, labelWidth + LABEL_GAP_PT);
    return { x: startX - (width - interval.width) / 2, width, interval, durationMs: rrMs };
  });
}

function getBeatSpan(peaksX: number[], beatIndex: number, maxRrWidth: number): Span {
  const peakX = peaksX[beatIndex];
  const previousRrWidth = Math.min(maxRrWidth, peakX - (peaksX[beatIndex - 1] ?? -Infinity));
  const nextRrWidth = Math.min(maxRrWidth, (peaksX[beatIndex + 1] ?? Infinity) - peakX);
  const x = peakX - CYCLE_RATIO_BEFORE_R * previousRrWidth;
  return { x, width: peakX + CYCLE_RATIO_AFTER_R * nextRrWidth - x };
}

/** Applies the median beat's markers to each included beat. At fast rates it skips labels. */
export function layoutSignalAnnotations(
  beats: BeatSeries & { markers: Markers },
  options: AnnotationOptions,
): SignalAnnotations {
  const { rPeaksIdx, beatIncluded, markers } = beats;
  const { sampleRateHz, pointsPerSecond } = options;
  const peaksX = rPeaksIdx.map((sampleIndex) => (sampleIndex / sampleRateHz) * pointsPerSecond);
  const includedPeaksX = peaksX.filter((_, index) => beatIncluded[index]);
  return {
    waves: includedPeaksX.flatMap((peakX) =>
      getWaveSpans(markers, (timeMs) => peakX + (timeMs / 1000) * pointsPerSecond),
    ),
    excludedBeats: peaksX.flatMap((_, index) =>
      beatIncluded[index] ? [] : getBeatSpan(peaksX, index, pointsPerSecond),
    ),
    laneLabels: labelBeats(includedPeaksX, markers, options),
    rrLabels: dropOverlappingSpans(listRrLabels(beats, peaksX, options.rrLabelWidth)),
  };
}

/** Returns the annotations that are at least partly inside `tile`. */
export function selectAnnotations(annotations: SignalAnnotations, tile: Span): SignalAnnotations {
  const isInTile = ({ x, width }: Span): boolean => x < tile.x + tile.width && x + width > tile.x;
  return {
    waves: annotations.waves.filter(isInTile),
    excludedBeats: annotations.excludedBeats.filter(isInTile),
    laneLabels: annotations.laneLabels.filter(isInTile),
    rrLabels: annotations.rrLabels.filter(isInTile),
  };
}
