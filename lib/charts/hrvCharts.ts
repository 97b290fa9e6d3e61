import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { FrequencyBand, PoincarePoint, SpectrumPoint } from '@/lib/ecg';
import type { HistogramBin, Hrv } from '@/types/analysis';

import { buildLinePath, type Point, type Rectangle } from './geometry';

export interface PoincareLayout {
  fromMs: number;
  toMs: number;
  points: Point[];
  /** Its major axis lies on the line of identity. */
  ellipse: Point & { sd1Radius: number; sd2Radius: number };
}

export interface HistogramLayout {
  bars: Rectangle[];
  ticks: { count: number; y: number }[];
}

export interface SpectrumBandLayout {
  fromX: number;
  toX: number;
  linePath: string;
  areaPath: string;
}

/** Keeps the jitter of a very even rhythm from filling the plot. */
const MIN_POINCARE_RADIUS_MS = 30;
const POINCARE_PADDING_RATIO = 1.15;
const BAR_WIDTH_RATIO = 0.8;
const HISTOGRAM_TICK_COUNT = 3;

/** Lays out a square plot with the same scale on both axes. */
export function layoutPoincarePlot(
  points: PoincarePoint[],
  { meanNnMs, sd1Ms, sd2Ms }: Pick<Hrv, 'meanNnMs' | 'sd1Ms' | 'sd2Ms'>,
  size: number,
): PoincareLayout {
  const intervalsMs = points.flatMap(({ nnMs, nextNnMs }) => [nnMs, nextNnMs]);
  const maxDistanceMs = max(intervalsMs, (intervalMs) => Math.abs(intervalMs - meanNnMs)) ?? 0;
  const radiusMs = Math.max(MIN_POINCARE_RADIUS_MS, POINCARE_PADDING_RATIO * maxDistanceMs);
  const getX = scaleLinear([meanNnMs - radiusMs, meanNnMs + radiusMs], [0, size]).nice();
  const getY = getX.copy().range([size, 0]);
  const [fromMs, toMs] = getX.domain();
  return {
    fromMs,
    toMs,
    points: points.map(({ nnMs, nextNnMs }) => ({ x: getX(nnMs), y: getY(nextNnMs) })),
    ellipse: {
      x: getX(meanNnMs),
      y: getY(meanNnMs),
      sd1Radius: getX(fromMs + sd1Ms),
      sd2Radius: getX(fromMs + sd2Ms),
    },
  };
}

export function layoutHistogram(bins: HistogramBin[], plot: Rectangle): HistogramLayout {
  const bottomY = plot.y + plot.height;
  const getY = scaleLinear([0, max(bins, ({ count }) => count) ?? 1], [bottomY, plot.y]);
  const binWidth = plot.width / bins.length;
  const bars = bins.map(({ count }, index) => ({
    x: plot.x + (index + (1 - BAR_WIDTH_RATIO) / 2) * binWidth,
    y: getY(count),
    width: BAR_WIDTH_RATIO * binWidth,
    height: bottomY - getY(count),
  }));
  return {
    bars: bars.filter(({ height }) => height > 0),
    ticks: getY
      .ticks(HISTOGRAM_TICK_COUNT)
      .filter((count) => count > 0 && Number.isInteger(count))
      .map((count) => ({ count, y: getY(count) })),
  };
}

/** Lays out the adjacent `bands` on one power scale. Power outside them does not affect it. */
export function layoutSpectrum(
  spectrum: SpectrumPoint[],
  bands: FrequencyBand[],
  plot: Rectangle,
): SpectrumBandLayout[] {
  const bottomY = plot.y + plot.height;
  const pointsByBand = bands.map(({ fromHz, toHz }) =>
    spectrum.filter(({ frequencyHz }) => frequencyHz >= fromHz && frequencyHz <= toHz),
  );
  const maxPower = max(pointsByBand.flat(), ({ powerMs2PerHz }) => powerMs2PerHz) || 1;
  const getY = scaleLinear([0, maxPower], [bottomY, plot.y]);
  const getX = scaleLinear(
    [bands[0].fromHz, bands[bands.length - 1].toHz],
    [plot.x, plot.x + plot.width],
  );
  return bands.map(({ fromHz, toHz }, bandIndex) => {
    const linePath = buildLinePath(
      pointsByBand[bandIndex].map(({ frequencyHz, powerMs2PerHz }) => ({
        x: getX(frequencyHz),
        y: getY(powerMs2PerHz),
      })),
    );
    const [fromX, toX] = [getX(fromHz), getX(toHz)];
    return { fromX, toX, linePath, areaPath: linePath && `${linePath}V${bottomY}H${fromX}Z` };
  });
}
