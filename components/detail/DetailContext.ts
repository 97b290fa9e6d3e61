import { createContext } from 'react';

import type { MarkerDraft } from '@/lib/hooks/useMarkerDraft';
import { useRequiredContext } from '@/lib/hooks/useRequiredContext';
import type { RecordingDetail } from '@/types/recording';

interface DetailContextValue extends RecordingDetail {
  markerDraft: MarkerDraft;
}

/** Sibling top tabs do not receive the `[id]` param, so their layout provides the recording. */
export const DetailContext = createContext<DetailContextValue | null>(null);

export function useDetail(): DetailContextValue {
  return useRequiredContext(DetailContext, 'DetailContext');
}
