import { max, mean, min, range } from 'd3-array';

import { type EditableBeat, getMarkerLimitsMs, MARKER_NAMES } from '@/lib/ecg';
import type { MarkerName, Markers } from '@/types/analysis';

import { clampValue } from './clampValue';
import type { EcgGridPaths } from './ecgGrid';
import { roundCoordinate, type Scale, type Size } from './geometry';
import {
  type BeatWindow,
  buildMedianBeatPath,
  fitMedianBeat,
  getTemplateWindow,
  type MedianBeatScales,
} from './medianBeat';

export interface MarkerHandle {
  name: MarkerName;
  timeMs: number;
  /** The inclusive range of valid values of `timeMs`. */
  minMs: number;
  maxMs: number;
  lineX: number;
  /** Moves the knob aside from `lineX` when markers are closer than a finger is wide. */
  knobOffsetX: number;
}

export interface TemplateEditorLayout extends Size {
  getX: Scale;
  pointsPerMs: number;
  gridPaths: EcgGridPaths;
  beatPath: string;
  handles: MarkerHandle[];
}

export const HANDLE_WIDTH_PT = 44;
export const HANDLE_ROW_HEIGHT_PT = 54;
export const WAVE_LABELS_HEIGHT_PT = 46;
const BOTTOM_MARGIN_PT = 18;

/** Shown where a wave was not found, so that the user can look for it. */
const P_SEARCH_START_MS = -300;
const NEXT_QRS_CLEARANCE_MS = 60;

const LEADING_MARGIN_MS = 90;
const TRAILING_MARGIN_MS = 140;
/** A marker that is dropped at the edge widens the window by this much. */
const EDITED_MARGIN_MS = 50;

/** One small square of ECG paper. */
const GRID_STEP_MS = 40;
const GRID_STEP_UV = 100;
const STEPS_PER_MAJOR_LINE = 5;

/** Crops the template to one beat. An edit changes the result only when it nears an edge. */
function getEditorWindow(beat: EditableBeat, automaticMarkers: Markers): BeatWindow {
  const template = getTemplateWindow(beat);
  const { pOn, tEnd } = automaticMarkers;
  const fromMs = pOn === null ? P_SEARCH_START_MS : pOn - LEADING_MARGIN_MS;
  const toMs =
    tEnd === null
      ? (beat.medianRrMs ?? Infinity) - NEXT_QRS_CLEARANCE_MS
      : tEnd + TRAILING_MARGIN_MS;
  const timesMs = Object.values(beat.markers).filter((timeMs) => timeMs !== null);
  return {
    fromMs: Math.max(template.fromMs, Math.min(fromMs, (min(timesMs) ?? 0) - EDITED_MARGIN_MS)),
    toMs: Math.min(template.toMs, Math.max(toMs, (max(timesMs) ?? 0) + EDITED_MARGIN_MS)),
  };
}

function listGridLines(
  origin: number,
  step: number,
  length: number,
): { position: number; path: keyof EcgGridPaths }[] {
  if (step === 0) return [];
  return range(Math.ceil(-origin / step), (length - origin) / step).map((stepIndex) => ({
    position: roundCoordinate(origin + stepIndex * step),
    path: stepIndex % STEPS_PER_MAJOR_LINE === 0 ? 'majorPath' : 'minorPath',
  }));
}

/** Returns a 40 ms by 0.1 mV grid through the R peak and 0 µV, stretched as the beat is. */
function buildGridPaths({ getX, getY }: MedianBeatScales, { width, height }: Size): EcgGridPaths {
  const paths = { minorPath: '', majorPath: '' };
  for (const { position, path } of listGridLines(getX(0), getX(GRID_STEP_MS) - getX(0), width)) {
    paths[path] += `M${position},0V${height}`;
  }
  for (const { position, path } of listGridLines(getY(0), getY(0) - getY(GRID_STEP_UV), height)) {
    paths[path] += `M0,${position}H${width}`;
  }
  return paths;
}

/**
 * Moves the ascending `centers` as little as possible, so that items of `itemWidth` neither overlap
 * nor leave `0..width`. Items that collide are pooled and centred on their mean.
 */
export function spreadCenters(centers: number[], itemWidth: number, width: number): number[] {
  function getStartX(group: number[]): number {
    const groupWidth = group.length * itemWidth;
    return clampValue((mean(group) ?? 0) - groupWidth / 2, 0, width - groupWidth);
  }
  function overlapsGroup(previous: number[] | undefined, group: number[]): boolean {
    return !!previous && getStartX(previous) + previous.length * itemWidth > getStartX(group);
  }

  const groups: number[][] = [];
  for (const center of centers) {
    let group = [center];
    while (overlapsGroup(groups.at(-1), group)) group = [...(groups.pop() ?? []), ...group];
    groups.push(group);
  }
  return groups.flatMap((group) =>
    group.map((_, index) => getStartX(group) + (index + 0.5) * itemWidth),
  );
}

function layoutHandles(beat: EditableBeat, getX: Scale, width: number): MarkerHandle[] {
  const lines = MARKER_NAMES.flatMap((name) => {
    const timeMs = beat.markers[name];
    return timeMs === null ? [] : { name, timeMs, lineX: getX(timeMs) };
  });
  const linesX = lines.map(({ lineX }) => lineX);
  const knobsX = spreadCenters(linesX, HANDLE_WIDTH_PT, width);
  return lines.map((line, index) => ({
    ...line,
    ...getMarkerLimitsMs(line.name, beat),
    knobOffsetX: knobsX[index] - line.lineX,
  }));
}

/** Stretches one beat over a plot of `size`. The row of handles lies below that plot. */
export function layoutTemplateEditor(
  beat: EditableBeat,
  automaticMarkers: Markers,
  size: Size,
): TemplateEditorLayout {
  const beatWindow = getEditorWindow(beat, automaticMarkers);
  const beatHeight = size.height - WAVE_LABELS_HEIGHT_PT - BOTTOM_MARGIN_PT;
  const frame = { x: 0, y: WAVE_LABELS_HEIGHT_PT, width: size.width, height: beatHeight };
  const scales = fitMedianBeat(beat, frame, beatWindow);
  return {
    ...size,
    getX: scales.getX,
    pointsPerMs: size.width / (beatWindow.toMs - beatWindow.fromMs),
    gridPaths: buildGridPaths(scales, size),
    beatPath: buildMedianBeatPath(beat, scales, beatWindow),
    handles: layoutHandles(beat, scales.getX, size.width),
  };
}
