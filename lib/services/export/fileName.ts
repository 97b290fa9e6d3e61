import { lightFormat } from 'date-fns/lightFormat';

import type { ReportSettings } from '@/lib/reports';
import { redactPerson } from '@/lib/reports/privacy';
import type { Recording } from '@/types/recording';

import type { ExportFormat } from './types';

type StartTimes = readonly Pick<Recording, 'startedAt'>[];

const FORMAT_LABELS: Record<ExportFormat, string> = {
  trend: 'ECG-trend',
  ecg: 'ECG',
  json: 'ECG-data',
};

/** At four UTF-8 bytes each, this keeps a file name under the limit of 255 bytes. */
const MAX_NAME_CHARACTER_COUNT = 40;

/** Keeps letters and digits of any script, and joins them with hyphens. */
function sanitizeName(name: string): string {
  const shortName = Array.from(name).slice(0, MAX_NAME_CHARACTER_COUNT).join('');
  return shortName.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? '';
}

function formatDates(recordings: StartTimes): string {
  if (recordings.length === 1) return lightFormat(recordings[0].startedAt, 'yyyy-MM-dd_HHmm');
  const firstDay = lightFormat(recordings[0].startedAt, 'yyyy-MM-dd');
  const lastDay = lightFormat(recordings[recordings.length - 1].startedAt, 'yyyy-MM-dd');
  return firstDay === lastDay ? firstDay : `${firstDay}_${lastDay}`;
}

/** Returns a name such as "Beatspan_ECG-trend_2026-12-10_2027-01-08" for oldest-first recordings. */
export function createBaseName(
  format: ExportFormat,
  recordings: StartTimes,
  { personalDetails, privacy, createdAt }: ReportSettings,
): string {
  const { name } = redactPerson(personalDetails, privacy, createdAt);
  return ['Beatspan', FORMAT_LABELS[format], name && sanitizeName(name), formatDates(recordings)]
    .filter(Boolean)
    .join('_');
}
