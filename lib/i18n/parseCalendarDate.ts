import { parseISO } from 'date-fns/parseISO';

/** Returns local noon, which no clock change or historical UTC offset moves to another day. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}
