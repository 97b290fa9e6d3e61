import { getMissingValueReason } from '@/lib/measures/labels';
import type { RecordingSummary } from '@/types/recording';

import type { TrendModel } from './model';
import { joinPhrases, type Text } from '../layout/text';
import { formatList, formatWatchLabel } from '../parts/phrases';

export type ByRecording<Result> = (recording: RecordingSummary) => Result;

export type TextColumnName = 'source' | 'watchLabel' | 'remarks';

export type TextGetters = Record<TextColumnName | 'unreadable', ByRecording<Text>>;

/** Rows repeat few distinct cells, and translating, formatting and measuring them is slow. */
export function memoizeByKey<Result>(
  getKey: ByRecording<unknown>,
  compute: ByRecording<Result>,
): ByRecording<Result> {
  const results = new Map<unknown, Result>();
  return (recording) => {
    const key = getKey(recording);
    if (!results.has(key)) results.set(key, compute(recording));
    return results.get(key) as Result;
  };
}

export function createTextGetters({ localizer, notes }: TrendModel): TextGetters {
  const { t, formatNumber } = localizer;
  const noteNumbers = new Map(notes.map(({ number, recording }) => [recording.id, number]));

  function writeRemarks({ id, quality, edited }: RecordingSummary): string {
    const noteNumber = noteNumbers.get(id);
    return formatList(localizer, [
      ...(quality === 'noisy' ? [t('measures.quality.noisy')] : []),
      ...(edited ? [t('measures.edited')] : []),
      ...(noteNumber ? [t('report.recordings.note', { number: formatNumber(noteNumber) })] : []),
    ]);
  }

  function describeUnreadable(recording: RecordingSummary): Text {
    return joinPhrases([
      t('measures.quality.unreadable'),
      getMissingValueReason(t, recording, 'HR'),
    ]);
  }

  return {
    source: memoizeByKey(
      ({ source }) => source,
      ({ source }) => t(`report.recordings.sources.${source}`),
    ),
    watchLabel: memoizeByKey(
      ({ deviceClassification }) => deviceClassification,
      ({ deviceClassification }) => formatWatchLabel(localizer, deviceClassification ?? ''),
    ),
    remarks: memoizeByKey(
      ({ id, quality, edited }) => `${quality} ${edited} ${noteNumbers.get(id)}`,
      writeRemarks,
    ),
    unreadable: memoizeByKey(({ unreadableReason }) => unreadableReason, describeUnreadable),
  };
}
