import type { EcgSignal } from '@/types/analysis';

import { renderBeatUv, type BeatShape } from './beatShape';
import { createRandom, type Random } from './random';

export interface EcgOptions extends BeatShape {
  seed: number;
  sampleRateHz: number;
  durationS: number;
  hrBpm: number;
  /** Negates the signal, as a watch on the other wrist does. */
  inverted: boolean;
  /** Amplitude of the baseline wander. */
  wanderUv: number;
  /** RMS of the muscle noise. */
  muscleNoiseUv: number;
  /** Amplitude of the RR variation with breathing. */
  breathingVariationMs: number;
  /** Peak of the transient as the finger meets the crown. */
  startupArtifactUv: number;
  /** Each RR interval varies at random by up to this fraction. 0.4 resembles atrial fibrillation. */
  rrIrregularity: number;
  /** Exact RR intervals, repeated as needed. They replace `hrBpm` and both RR variations. */
  rrSequenceMs: number[] | null;
}

export const DEFAULT_ECG_OPTIONS: EcgOptions = {
  seed: 1,
  sampleRateHz: 512.6,
  durationS: 30,
  hrBpm: 64,
  pMs: 104,
  prMs: 158,
  qrsMs: 92,
  qtMs: 400,
  pAmplitudeUv: 80,
  qAmplitudeUv: -65,
  rAmplitudeUv: 820,
  sAmplitudeUv: -170,
  tAmplitudeUv: 230,
  uAmplitudeUv: 0,
  inverted: false,
  wanderUv: 50,
  muscleNoiseUv: 10,
  breathingVariationMs: 30,
  startupArtifactUv: 0,
  rrIrregularity: 0,
  rrSequenceMs: null,
};

const BAROREFLEX_HZ = 0.1;
const BREATHING_AMPLITUDE_MODULATION = 0.04;
const MUSCLE_NOISE_BANDWIDTH_HZ = 45;
const STARTUP_DURATION_S = 2;

/** Lists the time of each P onset. */
function listBeatTimesS(options: EcgOptions, breathingHz: number, random: Random): number[] {
  const { rrSequenceMs, hrBpm, rrIrregularity, breathingVariationMs } = options;
  const baroreflexPhase = random.drawUniform(0, 2 * Math.PI);
  const timesS: number[] = [];
  for (let timeS = random.drawUniform(0.15, 0.4); timeS < options.durationS;) {
    const variation =
      Math.sin(2 * Math.PI * breathingHz * timeS) +
      0.8 * Math.sin(2 * Math.PI * BAROREFLEX_HZ * timeS + baroreflexPhase) +
      0.3 * random.drawNormal();
    const rrMs =
      rrSequenceMs?.[timesS.length % rrSequenceMs.length] ??
      (60_000 / hrBpm) * (1 + rrIrregularity * random.drawUniform(-1, 1)) +
        breathingVariationMs * variation;
    timesS.push(timeS);
    timeS += rrMs / 1000;
  }
  return timesS;
}

function addBeats(samplesUv: Float32Array, options: EcgOptions, random: Random): void {
  const { sampleRateHz } = options;
  const beatUv = renderBeatUv(options);
  const breathingHz = random.drawUniform(0.2, 0.28);
  for (const startS of listBeatTimesS(options, breathingHz, random)) {
    const gain = 1 + BREATHING_AMPLITUDE_MODULATION * Math.sin(2 * Math.PI * breathingHz * startS);
    const endIndex = Math.min(
      samplesUv.length,
      (startS + (beatUv.length - 2) / 1000) * sampleRateHz,
    );
    for (let index = Math.floor(startS * sampleRateHz) + 1; index < endIndex; index++) {
      const timeMs = (index / sampleRateHz - startS) * 1000;
      const wholeMs = Math.trunc(timeMs);
      const stepUv = beatUv[wholeMs + 1] - beatUv[wholeMs];
      samplesUv[index] += gain * (beatUv[wholeMs] + stepUv * (timeMs - wholeMs));
    }
  }
}

function addWander(samplesUv: Float32Array, options: EcgOptions, random: Random): void {
  const radiansPerSample = (2 * Math.PI * random.drawUniform(0.15, 0.3)) / options.sampleRateHz;
  const startPhase = random.drawUniform(0, 2 * Math.PI);
  for (let index = 0; index < samplesUv.length; index++) {
    samplesUv[index] += options.wanderUv * Math.sin(startPhase + index * radiansPerSample);
  }
}

/** Adds first-order low-passed noise, so that its spectrum is the same at every sample rate. */
function addMuscleNoise(samplesUv: Float32Array, options: EcgOptions, random: Random): void {
  const decay = Math.exp((-2 * Math.PI * MUSCLE_NOISE_BANDWIDTH_HZ) / options.sampleRateHz);
  const maxStepUv = options.muscleNoiseUv * Math.sqrt(3 * (1 - decay * decay));
  let noiseUv = 0;
  for (let index = 0; index < samplesUv.length; index++) {
    noiseUv = decay * noiseUv + random.drawUniform(-maxStepUv, maxStepUv);
    samplesUv[index] += noiseUv;
  }
}

function addStartupArtifact(samplesUv: Float32Array, options: EcgOptions): void {
  const endIndex = Math.min(samplesUv.length, STARTUP_DURATION_S * options.sampleRateHz);
  for (let index = 0; index < endIndex; index++) {
    const timeS = index / options.sampleRateHz;
    const envelope = (1 - timeS / STARTUP_DURATION_S) ** 6;
    samplesUv[index] += options.startupArtifactUv * envelope * Math.cos(2 * Math.PI * 1.7 * timeS);
  }
}

/** Generates a lead I watch ECG with known intervals. Equal options give equal samples. */
export function generateEcg(overrides: Partial<EcgOptions> = {}): EcgSignal {
  const options = { ...DEFAULT_ECG_OPTIONS, ...overrides };
  const random = createRandom(options.seed);
  const samplesUv = new Float32Array(Math.ceil(options.durationS * options.sampleRateHz));
  addBeats(samplesUv, options, random);
  addWander(samplesUv, options, random);
  addMuscleNoise(samplesUv, options, random);
  addStartupArtifact(samplesUv, options);
  return {
    samplesUv: options.inverted ? samplesUv.map((valueUv) => -valueUv) : samplesUv,
    sampleRateHz: options.sampleRateHz,
  };
}
