import { line } from 'd3-shape';

/** Chart coordinates are in the caller's unit, with y growing downward as in SVG. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export type Scale = (value: number) => number;

const FRACTION_DIGITS = 2;
const ROUNDING_FACTOR = 10 ** FRACTION_DIGITS;

export function roundCoordinate(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

const generateLine = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
).digits(FRACTION_DIGITS);

export function buildLinePath(points: Point[]): string {
  return points.length < 2 ? '' : (generateLine(points) ?? '');
}
