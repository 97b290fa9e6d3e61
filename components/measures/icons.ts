import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import Watch from 'lucide-react-native/icons/watch';

import type { RangeSide } from '@/types/measures';
import type { Source } from '@/types/recording';

export const SOURCE_ICONS: Record<Source, LucideIcon> = { healthstore: Watch, withings: Clock };

export const RANGE_ICONS: Record<RangeSide, LucideIcon> = { above: ArrowUp, below: ArrowDown };
