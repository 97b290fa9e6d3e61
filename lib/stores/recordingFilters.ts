import { create } from 'zustand';

import { NO_FILTERS } from '@/lib/trends/periods';
import type { RecordingFilters } from '@/types/recording';

/** The filters of the Recordings list. Export starts with a copy of them. */
export const useRecordingFilters = create<RecordingFilters>(() => NO_FILTERS);

export function setRecordingFilters(filters: RecordingFilters): void {
  useRecordingFilters.setState(filters);
}
