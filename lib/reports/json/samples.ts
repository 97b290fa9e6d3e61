/** Apple Watch samples have three decimals and Withings samples have none. */
const MIN_DECIMAL_SCALE = 1e3;
const MAX_DECIMAL_SCALE = 1e12;

/**
 * Returns a short decimal that reads back as the same float32. `JSON.stringify` would otherwise
 * print the 17 digits of the widened double, such as 12.345000267028809 for 12.345.
 */
function shortenFloat32(value: number): number {
  for (let scale = MIN_DECIMAL_SCALE; scale <= MAX_DECIMAL_SCALE; scale *= 10) {
    const rounded = Math.round(value * scale) / scale;
    if (Math.fround(rounded) === value) return rounded;
  }
  return value;
}

/** A missing sample stays NaN, which `JSON.stringify` writes as `null`. */
export function shortenSamples(samplesUv: Float32Array): number[] {
  return Array.from(samplesUv, shortenFloat32);
}
