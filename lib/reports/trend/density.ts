import type { TextStyleName } from '../layout/text';

/** The text sizes and optional parts with which page 1 is laid out. */
export interface Density {
  summaryStyle: TextStyleName;
  tableStyle: TextStyleName;
  rowHeightPt: number;
  hasNoteKey: boolean;
  hasBeats: boolean;
  /** The density is used when it leaves the plots at least this height. */
  minPlotsHeightPt: number;
}

const SPACIOUS: Density = {
  summaryStyle: 'body',
  tableStyle: 'compact',
  rowHeightPt: 15,
  hasNoteKey: true,
  hasBeats: true,
  minPlotsHeightPt: 160,
};
const REGULAR: Density = { ...SPACIOUS, rowHeightPt: 13.5, minPlotsHeightPt: 145 };
const COMPACT: Density = {
  ...REGULAR,
  summaryStyle: 'compact',
  rowHeightPt: 12.75,
  minPlotsHeightPt: 130,
};
const TIGHT: Density = {
  ...COMPACT,
  summaryStyle: 'cell',
  tableStyle: 'cell',
  rowHeightPt: 11.25,
  hasNoteKey: false,
  minPlotsHeightPt: 105,
};
export const TIGHTEST_DENSITY: Density = { ...TIGHT, hasBeats: false };

/** Long translations, Letter paper and a long name each need a later entry. */
export const DENSITIES = [
  SPACIOUS,
  REGULAR,
  COMPACT,
  { ...COMPACT, hasNoteKey: false },
  TIGHT,
  { ...COMPACT, hasNoteKey: false, hasBeats: false },
];
