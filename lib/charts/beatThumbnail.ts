import { getVisibleWindow, type TimedBeat } from './beatWindow';
import { getWaveSpans, type WaveSpan } from './medianBeat';
import { buildTracePath } from './tracePath';

/** The share of the height that stays free above and below the trace. */
const VERTICAL_MARGIN = 0.1;
/** A beat smaller than this is not stretched further, so its noise does not look like waves. */
const MIN_AMPLITUDE_RANGE_UV = 200;

interface BeatThumbnail {
  path: string;
  waveSpans: WaveSpan[];
}

/** Fits one cardiac cycle into a small, uncalibrated drawing with a decimated path. */
export function layoutBeatThumbnail(beat: TimedBeat, width: number, height: number): BeatThumbnail {
  const { templateUv, templateStartMs, templateSampleRateHz, markers } = beat;
  const { fromMs, toMs } = getVisibleWindow(beat);
  const fromS = (fromMs - templateStartMs) / 1000;
  const toS = (toMs - templateStartMs) / 1000;
  const visibleUv = templateUv.slice(
    Math.max(0, Math.round(fromS * templateSampleRateHz)),
    Math.round(toS * templateSampleRateHz) + 1,
  );
  const minUv = Math.min(0, ...visibleUv);
  const maxUv = Math.max(0, ...visibleUv);
  const unitsPerMs = width / (toMs - fromMs);
  const unitsPerUv =
    (height * (1 - 2 * VERTICAL_MARGIN)) / Math.max(maxUv - minUv, MIN_AMPLITUDE_RANGE_UV);
  return {
    path: buildTracePath({
      samplesUv: templateUv,
      sampleRateHz: templateSampleRateHz,
      fromS,
      toS,
      unitsPerSecond: unitsPerMs * 1000,
      unitsPerMv: unitsPerUv * 1000,
      baselineY: (height + (minUv + maxUv) * unitsPerUv) / 2,
      columnWidth: 0.5,
    }),
    waveSpans: getWaveSpans(markers, (timeMs) => (timeMs - fromMs) * unitsPerMs),
  };
}
