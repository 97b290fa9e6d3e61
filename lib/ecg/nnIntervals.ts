import type { BeatSeries } from '@/types/analysis';

/** Returns `rrMs` with `null` for every interval that touches an excluded beat or spans a gap. */
export function listNnIntervalsMs({ rrMs, beatIncluded }: BeatSeries): (number | null)[] {
  return rrMs.map((intervalMs, index) =>
    beatIncluded[index] && beatIncluded[index + 1] ? intervalMs : null,
  );
}
