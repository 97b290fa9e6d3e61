import type { ReactElement } from 'react';

import { RANGE_ICONS } from '@/components/measures/icons';
import { Badge } from '@/components/ui/Badge';
import type { RangeSide } from '@/types/measures';

export function RangeBadge({ side, label }: { side: RangeSide; label: string }): ReactElement {
  return <Badge tone="destructive" icon={RANGE_ICONS[side]} label={label} />;
}
