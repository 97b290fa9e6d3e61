import type { Quality } from '@/types/analysis';
import type { Source } from '@/types/recording';

import { CONTENT_WIDTH_PT, type TrendModel } from './model';
import type { Block } from '../layout/pagination';
import { layoutFacts } from '../parts/facts';
import { describePerson, formatList } from '../parts/phrases';

const QUALITIES: Quality[] = ['good', 'noisy', 'unreadable'];
const SOURCES: Source[] = ['healthstore', 'withings'];

export function layoutReportFacts(model: TrendModel): Block {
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
