import type { Localizer } from '@/lib/i18n/localizer';
import type { Analysis, MedianBeat, QtcFormula } from '@/types/analysis';
import type { PageSize, ReportFonts } from '@/types/files';
import type { Thresholds } from '@/types/measures';
import type { PersonalDetails } from '@/types/profile';
import type { RecordingDetail, RecordingFilters, RecordingSummary } from '@/types/recording';

import type { Paper } from './paper';
import type { PrivacyOptions, ReportPerson } from './privacy';

/** Everything but the recordings that decides a report's text and pagination. */
export interface ReportSettings {
  localizer: Localizer;
  paper: Paper;
  /** IANA name of the system time zone, in which `localizer` formats times. */
  timeZone: string;
  createdAt: number;
  thresholds: Thresholds;
  qtcFormula: QtcFormula;
  /** The unredacted profile. `privacy` is applied before any renderer runs. */
  personalDetails: PersonalDetails;
  privacy: PrivacyOptions;
}

export interface ReportContext extends ReportSettings {
  fonts: ReportFonts;
}

/** The settings as the renderers receive them, with the person redacted. */
export interface RenderSettings extends Omit<ReportSettings, 'personalDetails' | 'privacy'> {
  person: ReportPerson;
}

export interface RenderedReport {
  html: string;
  pageCount: number;
  pageSize: PageSize;
}

export interface TrendSelection {
  /** At least one, in any order. */
  recordings: readonly RecordingSummary[];
  /** The filters that selected `recordings`. */
  filters: RecordingFilters;
}

type TrendRecordingDetail = MedianBeat & Pick<Analysis, 'automaticMarkers'>;

export type DetailLookup = (recordingId: string) => TrendRecordingDetail;

export interface TrendReportInput extends TrendSelection {
  /** The analysis of each recording id that `getTrendDetailIds` returns. */
  details: ReadonlyMap<string, TrendRecordingDetail>;
}

export interface EcgReportItem extends RecordingDetail {
  /** The stored, unfiltered samples, or `null` when they are damaged. */
  samplesUv: Float32Array | null;
}
