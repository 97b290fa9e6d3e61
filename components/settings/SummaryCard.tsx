import type { ComponentProps, ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';

/** The card that leads a settings screen with its state or its main point. */
export function SummaryCard(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Card className="px-1 py-0">
      <EmptyState {...props} />
    </Card>
  );
}
