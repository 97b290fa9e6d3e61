import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { EcgHeader } from '@/types/healthStore';

import { generateEcg, type EcgOptions } from './generateEcg';
import { createRandom, type Random } from './random';

export interface SyntheticRecording {
  header: EcgHeader;
  generateSamples: () => Float32Array;
}

export interface SyntheticHistoryOptions {
  /** Epoch ms. No recording starts after it. */
  now: number;
  count?: number;
  seed?: number;
}

interface Variant {
  options: Partial<EcgOptions>;
  deviceClassification?: string;
}

const DEFAULT_COUNT = 60;
const RECENT_DAY_COUNT = 30;
const YEAR_DAY_COUNT = 360;
const MAX_RECORDINGS_PER_DAY = 30;
const MORNING_MINUTE = 7 * 60 + 10;
const MORNING_WINDOW_MINUTES = 25;
const WAKING_MINUTES = 13 * 60;

const BASELINE_QTC_MS = 418;
const RISEN_QTC_MS = 454;
const LATEST_QTC_MS = 465;
/** The QTc rises over this share of the recordings, the newest ones. */
const RISE_FRACTION = 0.35;

const NO_BEATS = {
  pAmplitudeUv: 0,
  qAmplitudeUv: 0,
  rAmplitudeUv: 0,
  sAmplitudeUv: 0,
  tAmplitudeUv: 0,
};

/** Keyed by the index from the newest recording. The pattern repeats every `DEFAULT_COUNT`. */
const VARIANTS: Record<number, Variant | undefined> = {
  2: { options: { durationS: 60 } },
  3: {
    options: { rrIrregularity: 0.45, muscleNoiseUv: 30, wanderUv: 220 },
    deviceClassification: 'inconclusiveOther',
  },
  5: {
    options: { ...NO_BEATS, muscleNoiseUv: 90, wanderUv: 400 },
    deviceClassification: 'inconclusivePoorReading',
  },
  7: { options: { startupArtifactUv: 4000 } },
  9: {
    options: { hrBpm: 108, qtMs: 356, prMs: 142, breathingVariationMs: 8 },
    deviceClassification: 'inconclusiveHighHeartRate',
  },
  12: { options: { tAmplitudeUv: 8 } },
  15: { options: { pAmplitudeUv: 0 } },
  18: { options: { durationS: 60, startupArtifactUv: 2000 } },
  22: {
    options: { pAmplitudeUv: 0, rrIrregularity: 0.45, muscleNoiseUv: 22 },
    deviceClassification: 'atrialFibrillation',
  },
  34: { options: { hrBpm: 47, qtMs: 452 }, deviceClassification: 'inconclusiveLowHeartRate' },
  39: { options: { inverted: true } },
  43: {
    options: { ...NO_BEATS, muscleNoiseUv: 40, startupArtifactUv: 3000 },
    deviceClassification: 'inconclusivePoorReading',
  },
  47: { options: { durationS: 60 } },
  51: { options: { startupArtifactUv: -3000 } },
};

/** Lists each recording's age in days, ascending. Half are recent, and the latest days are busiest. */
function listAgesInDays(count: number): number[] {
  const recentCount = Math.ceil(count / 2);
  const exponent = recentCount > RECENT_DAY_COUNT ? 1.3 : 1;
  const agesInDays: number[] = [];
  for (let index = 0; index < count; index++) {
    const ageInDays =
      index < recentCount
        ? (RECENT_DAY_COUNT * index ** exponent) / recentCount ** exponent
        : RECENT_DAY_COUNT +
          ((YEAR_DAY_COUNT - RECENT_DAY_COUNT) * (index + 1 - recentCount)) / (count - recentCount);
    const minAgeInDays = (agesInDays[index - MAX_RECORDINGS_PER_DAY] ?? -1) + 1;
    agesInDays.push(Math.max(Math.floor(ageInDays), minAgeInDays));
  }
  return agesInDays;
}

/** A day's first recording is in the morning, and any others spread over the waking hours. */
function listStartTimes(lastDay: Date, count: number, seed: number): number[] {
  const random = createRandom(seed);
  const agesInDays = listAgesInDays(count);
  return agesInDays.map((ageInDays, index) => {
    let earlierCount = 0;
    while (agesInDays[index + earlierCount + 1] === ageInDays) earlierCount++;
    const minute =
      MORNING_MINUTE +
      (earlierCount * WAKING_MINUTES) / MAX_RECORDINGS_PER_DAY +
      random.drawUniform(0, MORNING_WINDOW_MINUTES);
    return addMinutes(subDays(lastDay, ageInDays), Math.floor(minute)).getTime();
  });
}

function drawEcgOptions(index: number, count: number, random: Random): Partial<EcgOptions> {
  const rise = Math.max(0, 1 - index / (RISE_FRACTION * count));
  const trendQtcMs = BASELINE_QTC_MS + rise * (RISEN_QTC_MS - BASELINE_QTC_MS);
  const qtcMs = index === 0 ? LATEST_QTC_MS : trendQtcMs + 3.5 * random.drawNormal();
  const hrBpm = 66 - 4 * rise + 4 * random.drawNormal();
  return {
    hrBpm,
    qtMs: qtcMs * Math.cbrt(60 / hrBpm),
    pMs: 102 + 3 * random.drawNormal(),
    prMs: 158 + 4 * random.drawNormal(),
    qrsMs: 92 + 2 * random.drawNormal(),
    rAmplitudeUv: 820 + 50 * random.drawNormal(),
    tAmplitudeUv: 240 - 40 * rise + 15 * random.drawNormal(),
    muscleNoiseUv: random.drawUniform(7, 16),
    wanderUv: random.drawUniform(30, 110),
    breathingVariationMs: random.drawUniform(22, 44),
  };
}

/**
 * Returns one person's recordings over the past year, newest first, with a Fridericia QTc that
 * rises to just above 460 ms. Samples are generated on demand.
 */
export function createSyntheticHistory({
  now,
  count = DEFAULT_COUNT,
  seed = 1,
}: SyntheticHistoryOptions): SyntheticRecording[] {
  const today = startOfDay(now);
  const timesUntilToday = listStartTimes(today, count, seed);
  const startTimes =
    timesUntilToday[0] <= now ? timesUntilToday : listStartTimes(subDays(today, 1), count, seed);
  const random = createRandom(seed);

  return startTimes.map((startedAt, index) => {
    const variant = VARIANTS[index % DEFAULT_COUNT];
    const sampleRateHz = Math.round(random.drawUniform(51_170, 51_360)) / 100;
    const options = {
      ...drawEcgOptions(index, count, random),
      ...variant?.options,
      sampleRateHz,
      seed: Math.floor(random.drawUniform(0, 2 ** 31)),
    };
    return {
      header: {
        externalId: `synthetic-${seed}-${index}`,
        startedAt,
        sampleRateHz,
        leadLabel: 'I',
        deviceClassification: variant?.deviceClassification ?? 'sinusRhythm',
      },
      generateSamples: () => generateEcg(options).samplesUv,
    };
  });
}
