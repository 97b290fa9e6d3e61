/** Durations run from the exact onset to the exact end of each wave. An amplitude of 0 omits it. */
export interface BeatShape {
  pMs: number;
  prMs: number;
  qrsMs: number;
  qtMs: number;
  pAmplitudeUv: number;
  qAmplitudeUv: number;
  rAmplitudeUv: number;
  sAmplitudeUv: number;
  tAmplitudeUv: number;
  uAmplitudeUv: number;
}

/** One deflection. Times are ms after QRS onset. */
interface Wave {
  startMs: number;
  peakMs: number;
  endMs: number;
  amplitudeUv: number;
  /** Exponents of the sine flanks: 1 meets the baseline at a corner, 2 or more meets it smoothly. */
  riseExponent: number;
  fallExponent: number;
}

const U_WAVE_DURATION_MS = 180;

function listWaves(shape: BeatShape): Wave[] {
  const { pMs, prMs, qrsMs, qtMs } = shape;
  const tFallMs = Math.min(85, 0.3 * (qtMs - qrsMs));
  const rows = [
    [-prMs, 0.55 * pMs - prMs, pMs - prMs, shape.pAmplitudeUv, 1.2, 1.2],
    [0, 0.14 * qrsMs, 0.3 * qrsMs, shape.qAmplitudeUv, 1.3, 2],
    [0.14 * qrsMs, 0.45 * qrsMs, 0.74 * qrsMs, shape.rAmplitudeUv, 2.5, 2.5],
    [0.56 * qrsMs, 0.74 * qrsMs, qrsMs, shape.sAmplitudeUv, 2, 1.5],
    [qrsMs, qtMs - tFallMs, qtMs, 0.2 * shape.tAmplitudeUv, 1.5, 1.5],
    [qtMs - 2.5 * tFallMs, qtMs - tFallMs, qtMs, 0.8 * shape.tAmplitudeUv, 2.5, 1.5],
    [qtMs, qtMs + U_WAVE_DURATION_MS / 2, qtMs + U_WAVE_DURATION_MS, shape.uAmplitudeUv, 2, 2],
  ];
  return rows.map(([startMs, peakMs, endMs, amplitudeUv, riseExponent, fallExponent]) => ({
    startMs,
    peakMs,
    endMs,
    amplitudeUv,
    riseExponent,
    fallExponent,
  }));
}

/** Returns one beat at 1 sample per ms. Index 0 is P onset. */
export function renderBeatUv(shape: BeatShape): Float32Array {
  const beatUv = new Float32Array(Math.ceil(shape.prMs + shape.qtMs + U_WAVE_DURATION_MS) + 2);
  for (const wave of listWaves(shape)) {
    const { startMs, peakMs, endMs } = wave;
    for (let index = Math.ceil(startMs + shape.prMs); index < endMs + shape.prMs; index++) {
      const timeMs = index - shape.prMs;
      const isRising = timeMs < peakMs;
      const edgeMs = isRising ? startMs : endMs;
      const flank = Math.sin((Math.PI / 2) * Math.abs((timeMs - edgeMs) / (peakMs - edgeMs)));
      beatUv[index] +=
        wave.amplitudeUv * flank ** (isRising ? wave.riseExponent : wave.fallExponent);
    }
  }
  return beatUv;
}
