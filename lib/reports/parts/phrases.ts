import type { Localizer } from '@/lib/i18n/localizer';
import { parseCalendarDate } from '@/lib/i18n/parseCalendarDate';
import { getWatchLabel } from '@/lib/measures/labels';
import { RANGE_ARROWS } from '@/lib/measures/thresholds';
import type { RangeSide } from '@/types/measures';

import { emphasizeText, isolateText, joinPhrases, type RichText } from '../layout/text';
import type { AgeBand } from '../privacy';
import type { RenderSettings } from '../types';

const EMPHASIZED_CLASSIFICATIONS = ['atrialFibrillation', 'afibPositive'];

/** In right-to-left text, the bidi algorithm would swap the ends of a range and move a sign. */
export function keepLeftToRight({ isRtl }: Localizer, text: string): string {
  return isRtl ? `\u202d${text}\u202c` : text;
}

export function formatNumberRange(localizer: Localizer, min: number, max: number): string {
  const { formatNumber } = localizer;
  if (min === max) return formatNumber(min);
  return keepLeftToRight(localizer, `${formatNumber(min)}–${formatNumber(max)}`);
}

export function formatList({ t }: Localizer, items: string[]): string {
  return items.join(t('report.listSeparator'));
}

/** Returns the value, after an arrow when it is out of range. */
export function formatFlaggedValue(
  { formatNumber }: Localizer,
  value: number | null,
  rangeSide: RangeSide | null,
): string {
  return rangeSide ? `${RANGE_ARROWS[rangeSide]} ${formatNumber(value)}` : formatNumber(value);
}

/** Returns the watch's own label. One that reports atrial fibrillation must not be overlooked. */
export function formatWatchLabel({ t }: Localizer, deviceClassification: string): RichText {
  const label = isolateText(getWatchLabel(t, deviceClassification));
  return EMPHASIZED_CLASSIFICATIONS.includes(deviceClassification) ? emphasizeText(label) : label;
}

function formatAgeBand(localizer: Localizer, { fromYears, toYears }: AgeBand): string {
  const range =
    toYears === null
      ? keepLeftToRight(localizer, `${localizer.formatNumber(fromYears)}+`)
      : formatNumberRange(localizer, fromYears, toYears);
  return localizer.t('report.person.age', { range });
}

/** Returns empty text when nothing is known, or may be said, about the person. */
export function describePerson({ localizer, person }: RenderSettings): RichText {
  const { t, formatDate } = localizer;
  const { name, dateOfBirth, ageBand, sex } = person;
  const age = dateOfBirth
    ? t('report.person.born', {
        date: formatDate(parseCalendarDate(dateOfBirth).getTime(), 'date'),
      })
    : ageBand && formatAgeBand(localizer, ageBand);
  return joinPhrases([name && isolateText(name), age, sex && t(`report.person.sexes.${sex}`)]);
}
