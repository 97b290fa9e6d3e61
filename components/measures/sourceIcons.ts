import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Watch from 'lucide-react-native/icons/watch';

import type { Source } from '@/types/recording';

export const SOURCE_ICONS: Record<Source, LucideIcon> = { healthstore: Watch, withings: Clock };
