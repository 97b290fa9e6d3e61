import type { Localizer } from '@/lib/i18n/localizer';
import { describeMeasure, getMissingValueReason } from '@/lib/measures/labels';
import type { MeasureKey } from '@/types/measures';
import type { RecordingSummary } from '@/types/recording';

/** Returns text for screen readers: the source, the measures `measureKeys` and any remarks. */
export function describeRecording(
  localizer: Localizer,
  recording: RecordingSummary,
  measureKeys: readonly MeasureKey[],
): string {
  const { t } = localizer;
  const { source, quality, qtcMs, edited } = recording;
  const parts: string[] = [t(`measures.sources.${source}`)];
  if (quality !== 'good') parts.push(t(`measures.quality.${quality}`));
  if (quality !== 'unreadable') {
    parts.push(...measureKeys.map((key) => describeMeasure(localizer, recording, key)));
  }
  if (qtcMs === null) parts.push(getMissingValueReason(t, recording, 'QTc'));
  if (edited) parts.push(t('measures.edited'));
  return parts.join(', ');
}
