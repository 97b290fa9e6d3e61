import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import type { TimeRange } from '@/types/recording';

import type { Formatters } from './formatters';

/** Joins `parts` so that a line can break only between them. */
export function joinUnbreakable(parts: string[], separator: string): string {
  return parts.map((part) => part.replaceAll(' ', '\u00a0')).join(`\u00a0${separator} `);
}

/** Returns text such as "2 Jan – 8 Jan 2027", which repeats neither a day nor a year. */
export function formatDateRange({ formatDate }: Formatters, { from, to }: TimeRange): string {
  if (isSameDay(from, to)) return formatDate(to, 'date');
  const fromStyle = isSameYear(from, to) ? 'dayMonth' : 'date';
  return joinUnbreakable([formatDate(from, fromStyle), formatDate(to, 'date')], '–');
}

/** Returns text such as "Fri, 8 Jan 2027 · 08:12". */
export function formatDateAndTime({ formatDate }: Formatters, timestamp: number): string {
  return `${formatDate(timestamp, 'weekdayDate')} · ${formatDate(timestamp, 'time')}`;
}
