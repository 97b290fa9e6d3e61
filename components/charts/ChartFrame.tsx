import { type ReactElement, type ReactNode, useState } from 'react';

import { LeftToRight } from '@/components/ui/Direction';

interface ChartFrameProps {
  height: number;
  className?: string;
  children: (width: number) => ReactNode;
}

/** Reserves a chart's height and draws `children`, left to right, once the width is known. */
export function ChartFrame({ height, className, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <LeftToRight
      className={className}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </LeftToRight>
  );
}
