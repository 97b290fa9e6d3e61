import { designButterworth, filterZeroPhase } from './butterworth';
import { ANALYSIS_RATE_HZ, toSampleCount } from './resample';

/** The energy has one value per this many samples. 83 Hz is enough for a signal below 40 Hz. */
export const ENERGY_DECIMATION = 3;

const ENERGY_RATE_HZ = ANALYSIS_RATE_HZ / ENERGY_DECIMATION;
const QRS_BAND = [
  ...designButterworth('highPass', 2, 8, ENERGY_RATE_HZ),
  ...designButterworth('lowPass', 2, 20, ENERGY_RATE_HZ),
];
/** Half of a typical QRS duration. */
const WINDOW_RADIUS = Math.round(toSampleCount(50) / ENERGY_DECIMATION);

/**
 * Returns the squared slope of the 8–20 Hz band, summed over a moving 100 ms window. This is the
 * front end of Pan and Tompkins (1985), with a higher band than their 5–15 Hz, which passes too
 * much electrode motion and T wave.
 */
export function computeQrsEnergy(filteredUv: Float64Array): Float64Array {
  const length = Math.max(0, Math.floor((filteredUv.length - 1) / ENERGY_DECIMATION));
  const windowSpan = 2 * WINDOW_RADIUS;
  // Zero padding on both sides centres the window and keeps it inside the array.
  const slopes = new Float64Array(length + windowSpan);
  for (let index = 0; index < length; index++) {
    const sampleIndex = index * ENERGY_DECIMATION;
    slopes[index + WINDOW_RADIUS] =
      filteredUv[sampleIndex + ENERGY_DECIMATION] - filteredUv[sampleIndex];
  }

  const band = filterZeroPhase(slopes, QRS_BAND);
  const energy = new Float64Array(length);
  let windowSum = band.subarray(0, windowSpan).reduce((sum, slope) => sum + slope * slope, 0);
  for (let index = 0; index < length; index++) {
    const enteringSlope = band[index + windowSpan];
    const leavingSlope = band[index];
    windowSum += enteringSlope * enteringSlope;
    energy[index] = windowSum;
    windowSum -= leavingSlope * leavingSlope;
  }
  return energy;
}
