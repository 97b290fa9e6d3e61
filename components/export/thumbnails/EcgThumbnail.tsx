import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { buildTracePath } from '@/lib/charts/tracePath';
import { STRIP_DURATION_S, STRIPS_PER_PAGE } from '@/lib/reports/ecg/strips';
import type { ExportPreview } from '@/lib/services/export/preview';
import { LIGHT_COLORS } from '@/lib/theme/colors';
import type { EcgSignal } from '@/types/analysis';

import { BeatPanel, EcgPanel, MARGIN, Page, TextBars } from './PageParts';

const FACTS_FRAME = { x: MARGIN, y: 44, width: 300, height: 20 };
const BEAT_FRAME = { x: 332, y: 44, width: 70, height: 40 };
const TRACE_FRAME = { x: MARGIN, y: 96, width: 380, height: 180 };
const STRIP_HEIGHT = TRACE_FRAME.height / STRIPS_PER_PAGE;

function buildStripPath(signal: EcgSignal, index: number): string {
  const top = index * STRIP_HEIGHT;
  return buildTracePath({
    ...signal,
    fromS: index * STRIP_DURATION_S,
    toS: (index + 1) * STRIP_DURATION_S,
    unitsPerSecond: TRACE_FRAME.width / STRIP_DURATION_S,
    unitsPerMv: STRIP_HEIGHT / 2,
    baselineY: top + (2 * STRIP_HEIGHT) / 3,
    minY: top,
    maxY: top + STRIP_HEIGHT,
    columnWidth: 1,
  });
}

export function EcgThumbnail({ preview }: { preview: ExportPreview }): ReactElement {
  const { beats, filteredSignal, settings } = preview;
  const stripPaths = filteredSignal
    ? range(STRIPS_PER_PAGE).map((index) => buildStripPath(filteredSignal, index))
    : [];
  return (
    <Page isLandscape title={settings.localizer.t('ecgReport.title')}>
      <Rect {...FACTS_FRAME} rx={4} fill={LIGHT_COLORS.muted} />
      <TextBars xs={range(28, 300, 76)} ys={[54]} widths={[48]} />
      {beats.length > 0 && (
        <>
          <TextBars xs={range(MARGIN, 310, 39)} ys={[79]} widths={[20]} isStrong />
          <BeatPanel beat={beats[0]} frame={BEAT_FRAME} />
        </>
      )}
      <EcgPanel frame={TRACE_FRAME} tracePath={stripPaths.join('')} />
    </Page>
  );
}
