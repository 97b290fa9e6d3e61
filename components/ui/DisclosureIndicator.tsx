import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** The chevron at the end of a row or card that opens another screen. */
export function DisclosureIndicator(): ReactElement {
  return <Icon icon={ChevronRight} color="mutedForeground" size={18} isDirectional />;
}
