import { groups, rollups, sort, sum } from 'd3-array';
import type { ParseKeys } from 'i18next';

import type { Localizer } from '@/lib/i18n/localizer';
import { isGoodReading } from '@/lib/trends/readings';

import type { Series, TrendModel } from './model';
import {
  joinSentences,
  joinText,
  type RichText,
  styleText,
  type Text,
  translateRichText,
} from '../layout/text';
import { formatNumberRange, formatWatchLabel } from '../parts/phrases';

type SummaryKey<Key = ParseKeys> = Key extends `report.summary.${infer Name}` ? Name : never;

/** A message and its values. `count` also selects the plural form. */
type Sentence = [key: SummaryKey, values?: Record<string, Text | number> & { count?: number }];

/** The QTc levels that drug labels and guidelines refer to, whatever range the user has set. */
const LOWER_QTC_LEVEL_MS = 480;
const UPPER_QTC_LEVEL_MS = 500;

const INSIDE_RANGE_KEYS = ['oneInside', 'twoInside', 'threeInside'] as const;

/** A line may not break at the dash. */
function formatRange(localizer: Localizer, min: number, max: number): RichText {
  return styleText(formatNumberRange(localizer, min, max), 'nowrap');
}

function describeLatestQtc({
  qtc,
  recordings,
  filters,
  localizer,
  qtcFormula,
  dateStyle,
}: TrendModel): Sentence[] {
  const { latest, baseline, change } = qtc;
  const formula = localizer.t(`measures.formulas.${qtcFormula}`);
  if (!latest) return [['noQtc', { formula }]];

  const values = { formula, value: latest.value };
  const sentences: Sentence[] = [];
  if (baseline && change !== null) {
    const direction = change > 0 ? 'latestAbove' : 'latestBelow';
    const comparison = { ...values, baseline: baseline.value, change: Math.abs(change) };
    sentences.push([change === 0 ? 'latestEqual' : direction, comparison]);
  } else {
    sentences.push(['latest', values]);
  }
  if (!isGoodReading(latest)) sentences.push(['latestNoisy']);
  if (latest.recording !== recordings.at(-1)) {
    const date = localizer.formatDate(latest.recording.startedAt, dateStyle);
    sentences.push(['latestOutdated', { date }]);
  }
  if (!baseline) sentences.push([filters.outOfRangeOnly ? 'baselineFiltered' : 'baselineTooFew']);
  return sentences;
}

/** Returns one sentence for each side of the set range on which `series` has values. */
function describeOutOfRange({ localizer }: TrendModel, series: Series): Sentence[] {
  const { key, threshold, readings, aboveCount, belowCount } = series;
  if (!threshold) return [];
  const values = {
    measure: localizer.t(`measures.labels.${key}`),
    range: formatRange(localizer, threshold.minMs, threshold.maxMs),
  };
  const sides = [
    { side: 'above', part: aboveCount },
    { side: 'below', part: belowCount },
  ] as const;
  return sides
    .filter(({ part }) => part > 0)
    .map(({ side, part }) =>
      readings.length === 1
        ? [`single.${side}`, values]
        : [side, { ...values, part, count: readings.length }],
    );
}

function describeQtcRange(model: TrendModel): Sentence[] {
  const { threshold, readings } = model.qtc;
  if (readings.length === 0) return [];
  if (!threshold) return [['noRange']];
  const sentences = describeOutOfRange(model, model.qtc);
  if (sentences.length > 0) return sentences;
  const range = formatRange(model.localizer, threshold.minMs, threshold.maxMs);
  return [[readings.length === 1 ? 'single.inside' : 'inside', { range }]];
}

function describeHighestQtc({
  qtc: { highest, readings },
  localizer,
  dateStyle,
  qtcFormula,
}: TrendModel): Sentence[] {
  if (!highest || readings.length === 1) return [];
  const countFrom = (levelMs: number): number =>
    readings.filter(({ value }) => value >= levelMs).length;
  const date = localizer.formatDate(highest.recording.startedAt, dateStyle);
  const formula = localizer.t(`measures.formulas.${qtcFormula}`);
  const levels = {
    lowerLevel: LOWER_QTC_LEVEL_MS,
    upperLevel: UPPER_QTC_LEVEL_MS,
    count: countFrom(LOWER_QTC_LEVEL_MS),
    upperCount: countFrom(UPPER_QTC_LEVEL_MS),
  };
  const reachedKey = levels.upperCount > 0 ? 'bothLevelsReached' : 'lowerLevelReached';
  return [
    [isGoodReading(highest) ? 'highest' : 'highestNoisy', { formula, value: highest.value, date }],
    [levels.count > 0 ? reachedKey : 'noLevelReached', levels],
  ];
}

function describeHeartRate({ heartRate: { lowest, highest }, localizer }: TrendModel): Sentence[] {
  if (!lowest || !highest) return [];
  return [['heartRate', { range: formatRange(localizer, lowest.value, highest.value) }]];
}

function describeOtherRanges(model: TrendModel): Sentence[] {
  const checked = model.series.filter(
    ({ threshold, isPrimary, latest }) => threshold && !isPrimary && latest,
  );
  const sentences = checked.flatMap((series) => describeOutOfRange(model, series));
  const inside = checked.filter(({ aboveCount, belowCount }) => aboveCount + belowCount === 0);
  if (inside.length === 0) return sentences;
  const [first, second = '', third = ''] = inside.map(({ shortLabel }) => shortLabel);
  return [...sentences, [INSIDE_RANGE_KEYS[inside.length - 1], { first, second, third }]];
}

function describeDataQuality({ recordings, qtc }: TrendModel): Sentence[] {
  const missing = recordings.length - qtc.readings.length;
  const editedCount = recordings.filter(({ edited }) => edited).length;
  const sentences: Sentence[] = [];
  if (qtc.latest && missing > 0)
    sentences.push(['qtcMissing', { missing, count: recordings.length }]);
  if (editedCount > 0) sentences.push(['edited', { count: editedCount }]);
  return sentences;
}

function describeWatchLabels({ recordings, localizer }: TrendModel): Sentence[] {
  const { t, formatNumber } = localizer;
  const classifications = recordings.flatMap(
    ({ deviceClassification }) => deviceClassification || [],
  );
  if (classifications.length === 0) return [];
  const byName = rollups(
    classifications,
    (group) => group.length,
    (name) => name,
  ).map(([name, count]) => ({ label: formatWatchLabel(localizer, name), count }));
  // Merged by label, because both watches have a classification that reads "Inconclusive".
  const tallies = groups(byName, ({ label }) => label.plainText).map(([, group]) => ({
    label: group[0].label,
    count: sum(group, ({ count }) => count),
  }));
  const items = sort(tallies, ({ count }) => -count).map(({ label, count }) =>
    translateRichText(t, 'report.tally', { label, number: formatNumber(count) }),
  );
  return [['watchLabels', { labels: joinText(items, t('report.listSeparator')) }]];
}

function translateSentence({ localizer }: TrendModel, [key, values = {}]: Sentence): RichText {
  const texts = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'number' ? localizer.formatNumber(value) : value,
  ]);
  return translateRichText(
    localizer.t,
    `report.summary.${key}`,
    Object.fromEntries(texts),
    values.count,
  );
}

/** Returns the bullet points of the analysis summary. They state facts and interpret none. */
export function writeSummary(model: TrendModel): RichText[] {
  return [
    describeLatestQtc(model),
    describeQtcRange(model),
    describeHighestQtc(model),
    [...describeHeartRate(model), ...describeOtherRanges(model)],
    describeDataQuality(model),
    describeWatchLabels(model),
  ]
    .filter((sentences) => sentences.length > 0)
    .map((sentences) =>
      joinSentences(sentences.map((sentence) => translateSentence(model, sentence))),
    );
}
