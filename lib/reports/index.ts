import { sortOldestFirst } from '@/lib/trends/readings';
import { computeMeasureStatistics } from '@/lib/trends/statistics';
import type { Recording } from '@/types/recording';

import { cacheTranslations } from './cacheTranslations';
import { countRecordingPages, layoutEcgReport } from './ecg/pages';
import { renderDocument, type ReportLayout } from './parts/document';
import { redactNotes, redactPerson } from './privacy';
import { selectFeaturedBeats } from './trend/beats';
import { createTrendModel } from './trend/model';
import { layoutTrendReport } from './trend/pages';
import type {
  EcgReportItem,
  RenderedReport,
  RenderSettings,
  ReportContext,
  ReportSettings,
  TrendReportInput,
  TrendSelection,
} from './types';

export type { EcgReportItem, ReportContext, ReportSettings };

// Every entry point redacts its input, so no renderer receives what it must not print.

function redactSettings({ personalDetails, privacy, ...settings }: ReportSettings): RenderSettings {
  return {
    ...settings,
    localizer: cacheTranslations(settings.localizer),
    person: redactPerson(personalDetails, privacy, settings.createdAt),
  };
}

function layoutRedactedTrendReport(
  { recordings, filters, details }: TrendReportInput,
  settings: ReportSettings,
): ReportLayout {
  const redacted = recordings.map((recording) => redactNotes(recording, settings.privacy));
  const model = createTrendModel({ recordings: redacted, filters }, redactSettings(settings));
  return layoutTrendReport(model, (recordingId) => {
    const detail = details.get(recordingId);
    if (!detail) throw new RangeError(`details has no entry for recordingId ${recordingId}`);
    return detail;
  });
}

/** Returns the ids of the recordings whose analysis `renderTrendReport` needs. */
export function getTrendDetailIds({ recordings, filters }: TrendSelection): string[] {
  const qtc = computeMeasureStatistics(recordings, 'QTc', filters);
  const featured = selectFeaturedBeats(sortOldestFirst(recordings), qtc).map(
    ({ recording }) => recording,
  );
  const edited = recordings.filter((recording) => recording.edited);
  return [...new Set([...featured, ...edited].map(({ id }) => id))];
}

/** Paginates without drawing a chart or formatting a row. */
export function countTrendReportPages(selection: TrendSelection, settings: ReportSettings): number {
  return layoutRedactedTrendReport({ ...selection, details: new Map() }, settings).pages.length;
}

export function renderTrendReport(input: TrendReportInput, context: ReportContext): RenderedReport {
  return renderDocument(
    redactSettings(context),
    layoutRedactedTrendReport(input, context),
    context.fonts,
  );
}

/** Returns how many pages `renderEcgReport` gives to each recording whose samples are intact. */
export function countEcgReportPages(recordings: Recording[], settings: ReportSettings): number[] {
  const renderSettings = redactSettings(settings);
  return recordings.map((recording) =>
    countRecordingPages(renderSettings, redactNotes(recording, settings.privacy)),
  );
}

/** Starts each of `items` on a new page, in the given order. */
export function renderEcgReport(
  items: readonly EcgReportItem[],
  context: ReportContext,
): RenderedReport {
  const settings = redactSettings(context);
  const redacted = items.map((item) => ({
    ...item,
    recording: redactNotes(item.recording, context.privacy),
  }));
  return renderDocument(settings, layoutEcgReport(settings, redacted), context.fonts);
}
