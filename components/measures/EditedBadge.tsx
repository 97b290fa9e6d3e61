import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Marks values that come from edited markers. */
export function EditedBadge(): ReactElement {
  const { t } = useLocalizer();
  return <Badge icon={Pencil} label={t('measures.edited')} />;
}
