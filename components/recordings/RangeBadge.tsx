import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { RangeSide } from '@/types/measures';

export function RangeBadge({ side, label }: { side: RangeSide; label: string }): ReactElement {
  return <Badge tone="destructive" icon={side === 'above' ? ArrowUp : ArrowDown} label={label} />;
}
