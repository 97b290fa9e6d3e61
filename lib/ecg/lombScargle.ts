export interface TimedValue {
  timeS: number;
  value: number;
}

/** Below this the sine and cosine terms are collinear, and the fit is undefined. */
const MIN_DETERMINANT = 1e-6;

/**
 * Returns the unnormalised Lomb–Scargle periodogram of a zero-mean `series` at `frequencyCount`
 * frequencies from `startHz` in steps of `stepHz`. It solves the least-squares sinusoid directly,
 * which equals the usual form with a time shift, and steps through the frequencies by rotation, so
 * the inner loop calls no trigonometric function.
 */
export function computeLombScargle(
  series: TimedValue[],
  startHz: number,
  stepHz: number,
  frequencyCount: number,
): number[] {
  const phasors = series.map(({ timeS, value }) => ({
    value,
    cos: Math.cos(2 * Math.PI * startHz * timeS),
    sin: Math.sin(2 * Math.PI * startHz * timeS),
    stepCos: Math.cos(2 * Math.PI * stepHz * timeS),
    stepSin: Math.sin(2 * Math.PI * stepHz * timeS),
  }));

  return Array.from({ length: frequencyCount }, () => {
    let valueCos = 0;
    let valueSin = 0;
    let cosCos = 0;
    let cosSin = 0;
    for (let index = 0; index < phasors.length; index++) {
      const phasor = phasors[index];
      const { value, cos, sin, stepCos, stepSin } = phasor;
      valueCos += value * cos;
      valueSin += value * sin;
      cosCos += cos * cos;
      cosSin += cos * sin;
      phasor.cos = cos * stepCos - sin * stepSin;
      phasor.sin = sin * stepCos + cos * stepSin;
    }
    const sinSin = phasors.length - cosCos;
    const determinant = cosCos * sinSin - cosSin ** 2;
    const explained =
      sinSin * valueCos ** 2 - 2 * cosSin * valueCos * valueSin + cosCos * valueSin ** 2;
    return determinant < MIN_DETERMINANT ? 0 : explained / (2 * determinant);
  });
}
