import { type ReactElement, type ReactNode, useState } from 'react';

import { LeftToRight } from '@/components/ui/Direction';

interface ChartFrameProps {
  height: number;
  /** What a screen reader says instead of the drawing. Omit it when `children` hold controls. */
  summary?: string;
  className?: string;
  children: (width: number) => ReactNode;
}

/** Reserves a chart's height and draws `children`, left to right, once the width is known. */
export function ChartFrame({
  height,
  summary,
  className,
  children,
}: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <LeftToRight
      accessible={summary !== undefined}
      role={summary === undefined ? undefined : 'img'}
      aria-label={summary}
      className={className}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </LeftToRight>
  );
}
