import type { ComponentProps, ReactElement } from 'react';

import { Card } from './Card';
import { EmptyState } from './EmptyState';

/** The first card of a screen: its status or summary, above the main action. */
export function SummaryCard(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Card className="px-1 py-0">
      <EmptyState {...props} />
    </Card>
  );
}
