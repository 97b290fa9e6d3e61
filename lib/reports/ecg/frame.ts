import type { Recording } from '@/types/recording';

import type { Block } from '../layout/pagination';
import { joinPhrases } from '../layout/text';
import { getPageSize, PT_PER_MM } from '../paper';
import type { PageFrame } from '../parts/document';
import { layoutRunningHeader, layoutTitleHeader } from '../parts/headers';
import { describePerson } from '../parts/phrases';
import type { RenderSettings } from '../types';
import { PAPER_WIDTH_MM } from './strips';

export const CONTENT_WIDTH_PT = Math.ceil(PAPER_WIDTH_MM * PT_PER_MM);

export function getPageFrame({ paper }: RenderSettings): PageFrame {
  return { pageSize: getPageSize(paper, 'landscape'), contentWidthPt: CONTENT_WIDTH_PT };
}

export function layoutHeader(
  settings: RenderSettings,
  { startedAt }: Recording,
  isFirstPage: boolean,
): Block {
  const { t, formatDate } = settings.localizer;
  const subtitle = joinPhrases([
    formatDate(startedAt, 'weekdayDate'),
    formatDate(startedAt, 'time'),
    describePerson(settings),
  ]);
  const layout = isFirstPage ? layoutTitleHeader : layoutRunningHeader;
  return layout(t('ecgReport.title'), subtitle, CONTENT_WIDTH_PT);
}
