import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { MarkerName, Markers, MedianBeat } from '@/types/analysis';
import type { Wave } from '@/types/measures';

import { buildLinePath, type Rectangle, type Scale } from './geometry';

export interface WaveSpan {
  wave: Wave;
  x: number;
  width: number;
  durationMs: number;
}

export interface MedianBeatScales {
  /** Maps ms relative to the R peak. */
  getX: Scale;
  /** Maps µV. */
  getY: Scale;
}

/** Ms relative to the R peak. Both ends are inclusive. */
export interface BeatWindow {
  fromMs: number;
  toMs: number;
}

export const WAVE_MARKERS: [Wave, MarkerName, MarkerName][] = [
  ['P', 'pOn', 'pOff'],
  ['QRS', 'qrsOn', 'qrsOff'],
  ['T', 'qrsOff', 'tEnd'],
];

export function getTemplateWindow(beat: MedianBeat): BeatWindow {
  const durationMs = (Math.max(0, beat.templateUv.length - 1) * 1000) / beat.templateSampleRateHz;
  return { fromMs: beat.templateStartMs, toMs: beat.templateStartMs + durationMs };
}

export function getBeatSamples(
  beat: MedianBeat,
  { fromMs, toMs }: BeatWindow = getTemplateWindow(beat),
): { timeMs: number; valueUv: number }[] {
  return beat.templateUv
    .map((valueUv, index) => ({
      timeMs: beat.templateStartMs + (index * 1000) / beat.templateSampleRateHz,
      valueUv,
    }))
    .filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs);
}

/** Returns uncalibrated scales that stretch the beat over `frame`. */
export function fitMedianBeat(
  beat: MedianBeat,
  frame: Rectangle,
  beatWindow: BeatWindow = getTemplateWindow(beat),
): MedianBeatScales {
  const [minUv = 0, maxUv = 0] = extent(getBeatSamples(beat, beatWindow), ({ valueUv }) => valueUv);
  return {
    getX: scaleLinear([beatWindow.fromMs, beatWindow.toMs], [frame.x, frame.x + frame.width]),
    getY: scaleLinear([minUv, maxUv], [frame.y + frame.height, frame.y]),
  };
}

export function buildMedianBeatPath(
  beat: MedianBeat,
  { getX, getY }: MedianBeatScales,
  beatWindow?: BeatWindow,
): string {
  const samples = getBeatSamples(beat, beatWindow);
  return buildLinePath(
    samples.map(({ timeMs, valueUv }) => ({ x: getX(timeMs), y: getY(valueUv) })),
  );
}

/** Returns the span of each wave that has both of its markers. */
export function getWaveSpans(markers: Markers, getX: Scale): WaveSpan[] {
  return WAVE_MARKERS.flatMap(([wave, startMarker, endMarker]) => {
    const [startMs, endMs] = [markers[startMarker], markers[endMarker]];
    if (startMs === null || endMs === null) return [];
    const x = getX(startMs);
    return [{ wave, x, width: getX(endMs) - x, durationMs: endMs - startMs }];
  });
}
