import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import type { TimeRange } from '@/types/recording';

import type { Formatters } from './formatters';

/** Returns text such as "2 Jan – 8 Jan 2027", which repeats neither a day nor a year. */
export function formatDateRange({ formatDate }: Formatters, { from, to }: TimeRange): string {
  if (isSameDay(from, to)) return formatDate(to, 'date');
  const fromStyle = isSameYear(from, to) ? 'dayMonth' : 'date';
  return `${formatDate(from, fromStyle)} – ${formatDate(to, 'date')}`;
}

/** Returns text such as "Fri, 8 Jan 2027 · 08:12". */
export function formatDateAndTime({ formatDate }: Formatters, timestamp: number): string {
  return `${formatDate(timestamp, 'weekdayDate')} · ${formatDate(timestamp, 'time')}`;
}
