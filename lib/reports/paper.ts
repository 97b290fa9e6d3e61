import type { PageSize } from '@/types/files';

export type Paper = 'a4' | 'letter';

export type Orientation = 'portrait' | 'landscape';

export const PT_PER_MM = 72 / 25.4;

/** Whole points, because Android's print adapter takes integers. */
const PORTRAIT_SIZES: Record<Paper, PageSize> = {
  a4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
};

/** The regions whose default paper is US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperForRegion(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}

export function getPageSize(paper: Paper, orientation: Orientation): PageSize {
  const size = PORTRAIT_SIZES[paper];
  return orientation === 'portrait' ? size : { widthPt: size.heightPt, heightPt: size.widthPt };
}
