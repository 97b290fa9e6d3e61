import { sum } from 'd3-array';

import type { Quality } from '@/types/analysis';
import type { Source } from '@/types/recording';

import { arrangeColumns, createSpacer, stackBlocks } from '../layout/blocks';
import {
  type Block,
  createBlockSection,
  type Section,
  SECTION_GAP_PT,
  sumHeightsPt,
} from '../layout/pagination';
import { layoutText, type RichText, type TextStyleName } from '../layout/text';
import { layoutFacts } from '../parts/facts';
import { describePerson, formatList } from '../parts/phrases';
import type { DetailLookup } from '../types';
import { layoutBeats } from './beats';
import { layoutMainCharts } from './mainCharts';
import { CONTENT_WIDTH_PT, type TrendModel } from './model';
import { createParameterTable } from './parameterTable';
import { writeSummary } from './summary';

interface Density {
  summaryStyle: TextStyleName;
  rowHeightPt: number;
  hasNoteKey: boolean;
  /** The density is used when it leaves the plots at least this height. */
  minPlotsHeightPt: number;
}

/** From the most generous. Long translations and Letter paper need the later ones. */
const DENSITIES: Density[] = [
  { summaryStyle: 'body', rowHeightPt: 15, hasNoteKey: true, minPlotsHeightPt: 160 },
  { summaryStyle: 'body', rowHeightPt: 13.5, hasNoteKey: true, minPlotsHeightPt: 145 },
  { summaryStyle: 'compact', rowHeightPt: 12.75, hasNoteKey: true, minPlotsHeightPt: 135 },
  { summaryStyle: 'compact', rowHeightPt: 12.75, hasNoteKey: false, minPlotsHeightPt: 100 },
];

const MAX_PLOTS_HEIGHT_PT = 230;
const BULLET_WIDTH_PT = 10.5;
const QUALITIES: Quality[] = ['good', 'noisy', 'unreadable'];
const SOURCES: Source[] = ['healthstore', 'withings'];

function layoutReportFacts(model: TrendModel): Block {
  const { localizer, recordings } = model;
  const { t, formatNumber } = localizer;
  const qualities = QUALITIES.flatMap((quality) => {
    const count = recordings.filter((recording) => recording.quality === quality).length;
    return count > 0 ? t(`report.facts.${quality}`, { count, number: formatNumber(count) }) : [];
  });
  const sources = SOURCES.flatMap((source) => {
    const count = recordings.filter((recording) => recording.source === source).length;
    const label = t(`measures.sources.${source}`);
    return count > 0 ? t('report.tally', { label, number: formatNumber(count) }) : [];
  });
  const counts = t('report.facts.counts', {
    total: formatNumber(recordings.length),
    qualities: formatList(localizer, qualities),
  });
  const person = describePerson(model);
  const facts = [
    {
      label: t('report.facts.person'),
      value: person.plainText ? person : t('report.person.notGiven'),
    },
    { label: t('report.recordings.title'), value: qualities.length > 1 ? counts : qualities[0] },
    { label: t('report.facts.sources'), value: formatList(localizer, sources) },
    { label: t('report.facts.formula'), value: t(`measures.formulas.${model.qtcFormula}`) },
  ];
  return layoutFacts(facts, CONTENT_WIDTH_PT);
}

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

/** Returns the sections of page 1. The charts take the height that the text leaves. */
export function createOverviewSections(
  model: TrendModel,
  getDetail: DetailLookup,
  pageHeightPt: number,
): Section[] {
  const facts = layoutReportFacts(model);
  const summaryTitle = model.localizer.t('report.summary.title');
  const summaryPoints = writeSummary(model);
  const beats = layoutBeats(model, getDetail);

  function createSections(density: Density, plotsHeightPt: number): Section[] {
    const blocks = [
      facts,
      layoutSummary(summaryTitle, summaryPoints, density.summaryStyle),
      ...(beats ? [beats] : []),
      ...(model.hasTrend ? [layoutMainCharts(model, plotsHeightPt, density.hasNoteKey)] : []),
    ];
    return [...blocks.map(createBlockSection), createParameterTable(model, density.rowHeightPt)];
  }

  let sections: Section[] = [];
  for (const density of DENSITIES) {
    sections = createSections(density, density.minPlotsHeightPt);
    const usedPt = sum(sections, ({ frameHeightPt, rows }) => frameHeightPt + sumHeightsPt(rows));
    const sparePt = Math.floor(pageHeightPt - usedPt - (sections.length - 1) * SECTION_GAP_PT);
    if (sparePt >= 0) {
      return createSections(
        density,
        Math.min(MAX_PLOTS_HEIGHT_PT, density.minPlotsHeightPt + sparePt),
      );
    }
  }
  // Nothing is cut: the parameter table continues on the next page.
  return sections;
}
