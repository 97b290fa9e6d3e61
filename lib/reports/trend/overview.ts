import { sum } from 'd3-array';

import { arrangeColumns, createSpacer, stackBlocks } from '../layout/blocks';
import {
  type Block,
  createBlockSection,
  type Section,
  SECTION_GAP_PT,
  sumHeightsPt,
} from '../layout/pagination';
import { layoutText, type RichText, type TextStyleName } from '../layout/text';
import type { DetailLookup } from '../types';
import { layoutBeats } from './beats';
import { DENSITIES, TIGHTEST_DENSITY, type Density } from './density';
import { layoutMainCharts } from './mainCharts';
import { CONTENT_WIDTH_PT, type TrendModel } from './model';
import { createParameterTable } from './parameterTable';
import { layoutReportFacts } from './reportFacts';
import { writeSummary } from './summary';

interface Overview {
  sections: Section[];
  /** What page 1 has no room for. It opens page 2. */
  deferredSections: Section[];
}

const MAX_PLOTS_HEIGHT_PT = 230;
const BULLET_WIDTH_PT = 10.5;

function layoutSummary(title: string, points: RichText[], styleName: TextStyleName): Block {
  const textWidthPt = CONTENT_WIDTH_PT - BULLET_WIDTH_PT;
  const bullet = { widthPt: BULLET_WIDTH_PT, block: layoutText('•', styleName, BULLET_WIDTH_PT) };
  const items = points.map((point) =>
    arrangeColumns([
      bullet,
      { widthPt: textWidthPt, block: layoutText(point, styleName, textWidthPt) },
    ]),
  );
  return stackBlocks([layoutText(title, 'heading', CONTENT_WIDTH_PT), createSpacer(3), ...items]);
}

function getSectionsHeightPt(sections: Section[]): number {
  const contentPt = sum(sections, ({ frameHeightPt, rows }) => frameHeightPt + sumHeightsPt(rows));
  return contentPt + (sections.length - 1) * SECTION_GAP_PT;
}

/** Lays out page 1 at the first density that fits. The charts take the height that is left. */
export function layoutOverview(
  model: TrendModel,
  getDetail: DetailLookup,
  pageHeightPt: number,
): Overview {
  const facts = layoutReportFacts(model);
  const summaryTitle = model.localizer.t('report.summary.title');
  const summaryPoints = writeSummary(model);
  const beats = layoutBeats(model, getDetail);
  const beatSections = beats ? [createBlockSection(beats)] : [];

  function createSections(density: Density, plotsHeightPt: number): Section[] {
    const charts = model.hasTrend
      ? [layoutMainCharts(model, plotsHeightPt, density.hasNoteKey)]
      : [];
    return [
      createBlockSection(facts),
      createBlockSection(layoutSummary(summaryTitle, summaryPoints, density.summaryStyle)),
      ...(density.hasBeats ? beatSections : []),
      ...charts.map(createBlockSection),
      createParameterTable(model, density.tableStyle, density.rowHeightPt),
    ];
  }

  function getSpareHeightPt(density: Density): number {
    return Math.floor(
      pageHeightPt - getSectionsHeightPt(createSections(density, density.minPlotsHeightPt)),
    );
  }

  const density =
    DENSITIES.find((candidate) => getSpareHeightPt(candidate) >= 0) ?? TIGHTEST_DENSITY;
  const plotsHeightPt = density.minPlotsHeightPt + Math.max(0, getSpareHeightPt(density));
  return {
    sections: createSections(density, Math.min(MAX_PLOTS_HEIGHT_PT, plotsHeightPt)),
    deferredSections: density.hasBeats ? [] : beatSections,
  };
}
