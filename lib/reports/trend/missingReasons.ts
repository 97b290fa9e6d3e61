import { getMissingValueReason } from '@/lib/measures/labels';
import type { MeasureKey } from '@/types/measures';
import type { RecordingSummary } from '@/types/recording';

import type { TrendModel } from './model';
import { joinText, type RichText, styleText } from '../layout/text';

/** Letters that refer from the dashes in the recordings table to their reasons beneath it. */
export interface MissingReasonIndex {
  getLetter: (recording: RecordingSummary, key: MeasureKey) => string;
  footnotes: RichText[];
}

function getLetterAt(index: number): string {
  return String.fromCharCode('a'.charCodeAt(0) + index);
}

export function indexMissingReasons({
  recordings,
  series,
  localizer,
}: TrendModel): MissingReasonIndex {
  const reasons: string[] = [];
  // Translating is slow, so each combination of measure and causes is looked up once.
  const letters: Record<string, string | undefined> = {};

  function addReason(reason: string): string {
    if (!reasons.includes(reason)) reasons.push(reason);
    return getLetterAt(reasons.indexOf(reason));
  }

  function getLetter(recording: RecordingSummary, key: MeasureKey): string {
    const { p, qrs, t } = recording.missingWaveReasons;
    const cacheKey = `${key} ${p} ${qrs} ${t}`;
    return (letters[cacheKey] ??= addReason(getMissingValueReason(localizer.t, recording, key)));
  }

  for (const recording of recordings.filter(({ quality }) => quality !== 'unreadable').reverse()) {
    for (const { key, getValue } of series) {
      if (getValue(recording) === null) getLetter(recording, key);
    }
  }
  const footnotes = reasons.map((reason, index) =>
    joinText([styleText(getLetterAt(index), 'strong'), reason], '\u00a0'),
  );
  return { getLetter, footnotes };
}
