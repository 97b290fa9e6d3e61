import { STANDARD_GAIN_MM_PER_MV, STANDARD_SPEED_MM_PER_S } from '@/lib/charts/ecgGrid';
import { filterEcg, HIGH_PASS_HZ, LOW_PASS_HZ } from '@/lib/ecg';
import type { Recording } from '@/types/recording';

import { CONTENT_WIDTH_PT } from './frame';
import { createSpacer, stackBlocks } from '../layout/blocks';
import type { Block } from '../layout/pagination';
import { joinPhrases, layoutText } from '../layout/text';
import { formatCalibration } from '../parts/ecgPaper';
import { keepLeftToRight } from '../parts/phrases';
import type { EcgReportItem, RenderSettings } from '../types';
import { countStrips, STRIPS_PER_PAGE, type Trace } from './strips';

/** The longest recording that is analysed. It bounds the pages of one that is too long. */
const MAX_PRINTED_DURATION_S = 600;

/** Without a sample rate there is no time scale, so no trace is printed. */
function getPrintedDurationS({ sampleRateHz, durationS }: Recording): number {
  return sampleRateHz ? Math.min(durationS, MAX_PRINTED_DURATION_S) : 0;
}

export function countTracePages(recording: Recording): number {
  return Math.max(1, Math.ceil(countStrips(getPrintedDurationS(recording)) / STRIPS_PER_PAGE));
}

/** The filter is designed for the sample rates that the analysis accepts. */
export function canFilterTrace({ analysis }: EcgReportItem): boolean {
  return analysis.unreadableReason !== 'sampleRateOutOfRange';
}

export function createTrace(item: EcgReportItem): Trace | null {
  const { recording, analysis, samplesUv } = item;
  const { sampleRateHz } = recording;
  const durationS = getPrintedDurationS(recording);
  if (!samplesUv || !sampleRateHz || countStrips(durationS) === 0) return null;
  const printedUv = canFilterTrace(item) ? filterEcg({ samplesUv, sampleRateHz }) : samplesUv;
  return { signal: { samplesUv: printedUv, sampleRateHz }, durationS, analysis };
}

export function layoutTraceCaption(
  { localizer, thresholds }: RenderSettings,
  item: EcgReportItem,
  isFirstPage: boolean,
): Block {
  const { t, formatNumber } = localizer;
  const band = keepLeftToRight(
    localizer,
    `${formatNumber(HIGH_PASS_HZ, 1)}–${formatNumber(LOW_PASS_HZ)}`,
  );
  const hasRanges =
    item.analysis.quality !== 'unreadable' &&
    Object.values(thresholds).some(({ enabled }) => enabled);
  const text = joinPhrases([
    formatCalibration(localizer, {
      speedMmPerS: STANDARD_SPEED_MM_PER_S,
      gainMmPerMv: STANDARD_GAIN_MM_PER_MV,
    }),
    canFilterTrace(item) && t('ecgReport.caption.filter', { band }),
    t('ecgReport.caption.printScale'),
    item.analysis.beatIncluded.includes(false) && t('ecgReport.caption.excludedBeat'),
    isFirstPage && hasRanges && t('ecgReport.caption.ranges'),
    item.recording.durationS > MAX_PRINTED_DURATION_S && t('ecgReport.caption.truncated'),
  ]);
  return stackBlocks([createSpacer(2.25), layoutText(text, 'caption', CONTENT_WIDTH_PT)]);
}
