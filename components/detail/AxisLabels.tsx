import type { ReactElement } from 'react';

import { MAX_BAR_FONT_SCALE } from '@/components/layout/Header';
import { LeftToRight } from '@/components/ui/Direction';
import { Text } from '@/components/ui/Text';

/** Spreads `labels` evenly below a chart, from its left edge to its right edge. */
export function AxisLabels({ labels }: { labels: string[] }): ReactElement {
  return (
    <LeftToRight className="flex-row justify-between">
      {labels.map((label, index) => (
        <Text
          key={index}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="text-[11px] leading-[16px] text-muted-foreground"
        >
          {label}
        </Text>
      ))}
    </LeftToRight>
  );
}
