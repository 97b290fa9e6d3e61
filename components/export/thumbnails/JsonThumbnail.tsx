import type { ReactElement } from 'react';

import { ChartText } from '@/components/charts/ChartText';
import type { ExportPreview } from '@/lib/services/export/preview';
import { LIGHT_COLORS } from '@/lib/theme/colors';

import { MARGIN, Page } from './PageParts';

const FIRST_BASELINE = 42;
const LINE_HEIGHT = 27;
const INDENT = 14;

/** An excerpt of the first recording's fields. */
export function JsonThumbnail({ preview }: { preview: ExportPreview }): ReactElement {
  const { pMs, prMs, qrsMs, tMs, qtMs, qtcMs } = preview.recordings[0];
  const excerpt = { recordings: [{ analysis: { pMs, prMs, qrsMs, tMs, qtMs, qtcMs } }] };
  const lines = JSON.stringify(excerpt, null, 1).split('\n');
  return (
    <Page>
      {lines.map((line, index) => (
        <ChartText
          key={index}
          x={MARGIN + INDENT * line.search(/\S/)}
          y={FIRST_BASELINE + index * LINE_HEIGHT}
          fontSize={21}
          weight="medium"
          fill={line.includes('Ms') ? LIGHT_COLORS.accent : LIGHT_COLORS.mutedForeground}
        >
          {line.trim()}
        </ChartText>
      ))}
    </Page>
  );
}
