export interface TracePathOptions {
  /** NaN marks a missing sample, and leaves a gap in the path. */
  samplesUv: ArrayLike<number>;
  sampleRateHz: number;
  /** The time that is drawn at x = 0. */
  fromS: number;
  toS: number;
  unitsPerSecond: number;
  unitsPerMv: number;
  /** The y of 0 µV. */
  baselineY: number;
  /** The path keeps at most two samples in each column of this width. */
  columnWidth: number;
  /** The trace saturates at these bounds, so that an artefact stays inside the drawing. */
  minY?: number;
  maxY?: number;
  fractionDigits?: number;
}

/** In a list of sample indices, ends the current subpath. */
const GAP_INDEX = -1;

function isLocalExtreme(samples: ArrayLike<number>, index: number): boolean {
  const isMonotonic =
    (samples[index] - samples[index - 1]) * (samples[index + 1] - samples[index]) > 0;
  return !isMonotonic;
}

/** Keeps each column's minimum and maximum where they are peaks, else only its last sample. */
function decimateSamples(
  samples: ArrayLike<number>,
  [firstIndex, lastIndex]: [number, number],
  samplesPerColumn: number,
): number[] {
  const indices: number[] = [];
  let index = firstIndex;
  while (index <= lastIndex) {
    if (Number.isNaN(samples[index])) {
      indices.push(GAP_INDEX);
      index++;
      continue;
    }
    // The first and last samples get their own columns, so that adjacent windows join.
    const columnEnd =
      index === firstIndex ? index + 1 : Math.min(index + samplesPerColumn, lastIndex);
    let minIndex = index;
    let maxIndex = index;
    for (index++; index < columnEnd && !Number.isNaN(samples[index]); index++) {
      if (samples[index] < samples[minIndex]) minIndex = index;
      else if (samples[index] > samples[maxIndex]) maxIndex = index;
    }
    const earlier = Math.min(minIndex, maxIndex);
    const later = Math.max(minIndex, maxIndex);
    if (earlier !== later && isLocalExtreme(samples, earlier)) indices.push(earlier);
    indices.push(later);
  }
  return indices;
}

/** Returns the trace from `fromS` to `toS`, decimated so that every peak keeps its amplitude. */
export function buildTracePath(options: TracePathOptions): string {
  const { samplesUv, sampleRateHz, fromS, toS, unitsPerSecond, unitsPerMv, baselineY } = options;
  const { columnWidth, minY = -Infinity, maxY = Infinity, fractionDigits = 1 } = options;
  const firstIndex = Math.max(0, Math.round(fromS * sampleRateHz));
  const lastIndex = Math.min(samplesUv.length - 1, Math.round(toS * sampleRateHz));
  const samplesPerColumn = Math.max(1, Math.round((columnWidth / unitsPerSecond) * sampleRateHz));
  const precision = 10 ** fractionDigits;

  // Relative coordinates halve the text. Differences of rounded positions accumulate no error.
  let path = '';
  let separator: 'M' | 'l' | ' ' = 'M';
  let previousX = 0;
  let previousY = 0;
  for (const index of decimateSamples(samplesUv, [firstIndex, lastIndex], samplesPerColumn)) {
    if (index === GAP_INDEX) {
      [separator, previousX, previousY] = ['M', 0, 0];
      continue;
    }
    const exactY = baselineY - (samplesUv[index] / 1000) * unitsPerMv;
    const x = Math.round((index / sampleRateHz - fromS) * unitsPerSecond * precision);
    const y = Math.round(Math.min(maxY, Math.max(minY, exactY)) * precision);
    const deltaY = (y - previousY) / precision;
    path += `${separator}${(x - previousX) / precision}${deltaY < 0 ? '' : ' '}${deltaY}`;
    separator = separator === 'M' ? 'l' : ' ';
    previousX = x;
    previousY = y;
  }
  return path;
}
