import { roundCoordinate } from './geometry';

export const STANDARD_SPEED_MM_PER_S = 25;
export const STANDARD_GAIN_MM_PER_MV = 10;
export const MAJOR_GRID_MM = 5;

export interface EcgGridPaths {
  minorPath: string;
  majorPath: string;
}

interface EcgGridOptions {
  widthMm: number;
  heightMm: number;
  unitsPerMm: number;
}

/** Returns the 1 mm and 5 mm lines of ECG paper, from the origin. Printers rasterize patterns. */
export function buildEcgGridPaths({ widthMm, heightMm, unitsPerMm }: EcgGridOptions): EcgGridPaths {
  const paths = { minorPath: '', majorPath: '' };
  const scaleLength = (lengthMm: number): number => roundCoordinate(lengthMm * unitsPerMm);
  const addLine = (offsetMm: number, line: string): void => {
    paths[offsetMm % MAJOR_GRID_MM === 0 ? 'majorPath' : 'minorPath'] += line;
  };
  for (let xMm = 0; xMm <= widthMm; xMm++)
    addLine(xMm, `M${scaleLength(xMm)},0V${scaleLength(heightMm)}`);
  for (let yMm = 0; yMm <= heightMm; yMm++)
    addLine(yMm, `M0,${scaleLength(yMm)}H${scaleLength(widthMm)}`);
  return paths;
}
