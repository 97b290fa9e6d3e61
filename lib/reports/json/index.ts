import { THRESHOLD_MEASURES } from '@/lib/measures/thresholds';
import { resolveTimeRange } from '@/lib/trends/periods';
import type { RecordingFilters } from '@/types/recording';

import { type PrivacyOptions, redactPerson } from '../privacy';
import type { EcgReportItem, ReportSettings, TrendSelection } from '../types';
import { encodeRecording, formatTimestamp } from './recording';

// A document is `renderJsonStart`, `renderJsonRecording` for each recording, then `JSON_END`.

/** Rises when a field is removed, renamed or changes its meaning. See docs/json-export.md. */
const FORMAT_VERSION = 1;

export const JSON_END = '\n]}\n';

function encodeFilters({ dates, source, outOfRangeOnly }: RecordingFilters, now: number): object {
  const timeRange = resolveTimeRange(dates, now);
  return {
    from: timeRange && formatTimestamp(timeRange.from),
    to: timeRange && formatTimestamp(timeRange.to),
    source,
    outOfRangeOnly,
  };
}

/** Returns the document up to the opening bracket of `recordings`. */
export function renderJsonStart(
  { recordings, filters }: TrendSelection,
  { createdAt, timeZone, localizer, personalDetails, privacy, thresholds }: ReportSettings,
): string {
  const emptyDocument = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    application: 'Beatspan',
    exportedAt: formatTimestamp(createdAt),
    timeZone,
    disclaimer: localizer.t('common.disclaimer'),
    includesPersonalDetails: privacy.includePersonalDetails,
    includesNotes: privacy.includeNotes,
    person: redactPerson(personalDetails, privacy, createdAt),
    filters: encodeFilters(filters, createdAt),
    thresholds: THRESHOLD_MEASURES.map((measure) => {
      const { minMs, maxMs, enabled } = thresholds[measure];
      return { measure, minMs, maxMs, enabled };
    }),
    recordingCount: recordings.length,
    recordings: [],
  });
  return emptyDocument.slice(0, -']}'.length);
}

/** Returns the element at `index` of `recordings`, on a line of its own. */
export function renderJsonRecording(
  item: EcgReportItem,
  index: number,
  privacy: PrivacyOptions,
): string {
  return (index === 0 ? '\n' : ',\n') + JSON.stringify(encodeRecording(item, privacy));
}
