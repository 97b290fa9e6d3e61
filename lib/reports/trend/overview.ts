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

interface Overview {
  sections: Section[];
  /** What page 1 has no room for. It opens page 2. */
  deferredSections: Section[];
}

interface Density {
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
const TIGHTEST: Density = { ...TIGHT, hasBeats: false };

/** Long translations, Letter paper and a long name each call for a later entry. */
const DENSITIES = [
  SPACIOUS,
  REGULAR,
  COMPACT,
  { ...COMPACT, hasNoteKey: false },
  TIGHT,
  { ...COMPACT, hasNoteKey: false, hasBeats: false },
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

  const density = DENSITIES.find((candidate) => getSpareHeightPt(candidate) >= 0) ?? TIGHTEST;
  const plotsHeightPt = density.minPlotsHeightPt + Math.max(0, getSpareHeightPt(density));
  return {
    sections: createSections(density, Math.min(MAX_PLOTS_HEIGHT_PT, plotsHeightPt)),
    deferredSections: density.hasBeats ? [] : beatSections,
  };
}
