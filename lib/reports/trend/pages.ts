import { resolveTimeRange } from '@/lib/trends/periods';

import { keepOnOnePage, paginateSections } from '../layout/pagination';
import { joinPhrases } from '../layout/text';
import { getPageSize } from '../paper';
import { getContentHeightPt, type ReportLayout } from '../parts/document';
import { layoutRunningHeader, layoutTitleHeader } from '../parts/headers';
import { describePerson, formatList } from '../parts/phrases';
import type { DetailLookup } from '../types';
import { createEditsTable } from './editsTable';
import { createMeasureChartsSection } from './measureCharts';
import { createMethodSection } from './method';
import { CONTENT_WIDTH_PT, type TrendModel } from './model';
import { createNotesTable } from './notesTable';
import { layoutOverview } from './overview';
import { createRecordingsTable } from './recordingsTable';

function describePeriod({ filters, createdAt, timeRange, localizer }: TrendModel): string {
  const period = resolveTimeRange(filters.dates, createdAt) ?? timeRange;
  const [from, to] = [period.from, period.to].map((time) => localizer.formatDate(time, 'date'));
  return from === to ? from : localizer.t('report.period', { from, to });
}

function describeFilters({
  filters: { dates, source, outOfRangeOnly },
  localizer,
}: TrendModel): string | null {
  const { t } = localizer;
  const names = [
    ...(dates === 'all'
      ? []
      : [t(`report.filters.${typeof dates === 'object' ? 'dateRange' : dates}`)]),
    ...(source ? [t('report.filters.source', { source: t(`measures.sources.${source}`) })] : []),
    ...(outOfRangeOnly ? [t('report.filters.outOfRangeOnly')] : []),
  ];
  return names.length > 0
    ? t('report.filters.list', { filters: formatList(localizer, names) })
    : null;
}

/** Decides every page break. Only rendering the returned blocks calls `getDetail`. */
export function layoutTrendReport(model: TrendModel, getDetail: DetailLookup): ReportLayout {
  const frame = {
    pageSize: getPageSize(model.paper, 'portrait'),
    contentWidthPt: CONTENT_WIDTH_PT,
  };
  const title = model.localizer.t('report.title');
  const scope = joinPhrases([describePeriod(model), describeFilters(model)]);
  const titleHeader = layoutTitleHeader(title, scope, CONTENT_WIDTH_PT);
  const runningHeader = layoutRunningHeader(
    title,
    joinPhrases([scope, describePerson(model)]),
    CONTENT_WIDTH_PT,
  );
  const contentHeightPt = getContentHeightPt(model, frame);
  const firstPageHeightPt = contentHeightPt - titleHeader.heightPt;
  const pageHeightPt = contentHeightPt - runningHeader.heightPt;

  const overview = layoutOverview(model, getDetail, firstPageHeightPt);
  const detailSections = [
    ...overview.deferredSections,
    createMeasureChartsSection(model),
    createNotesTable(model),
    createEditsTable(model, getDetail),
    createMethodSection(model),
    keepOnOnePage(createRecordingsTable(model), pageHeightPt),
  ];
  // Without charts, page 1 has room for the details.
  const [leadingSections, laterSections] = model.hasTrend
    ? [overview.sections, detailSections]
    : [[...overview.sections, ...detailSections], []];
  const pages = [
    ...paginateSections(leadingSections, pageHeightPt, firstPageHeightPt),
    ...paginateSections(laterSections, pageHeightPt),
  ].map((blocks, index) => ({ header: index === 0 ? titleHeader : runningHeader, blocks }));
  return { ...frame, title, pages };
}
