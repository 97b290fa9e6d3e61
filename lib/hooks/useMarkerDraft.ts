import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { saveMarkers } from '@/lib/services/markers';
import { showToast } from '@/lib/stores/toast';
import type { Analysis, Markers } from '@/types/analysis';

import { useLocalizer } from './useLocalizer';
import { useServiceMutation } from './useService';

export interface MarkerDraft {
  markers: Markers;
  hasChanges: boolean;
  canReset: boolean;
  isSaving: boolean;
  setMarkers: (markers: Markers) => void;
  saveDraft: () => void;
  /** Stores the automatic markers again, and offers Undo when that replaces a saved edit. */
  resetMarkers: () => void;
}

/** Holds the markers that the user has moved but not yet saved. */
export function useMarkerDraft(analysis: Analysis): MarkerDraft {
  const { t } = useLocalizer();
  const { recordingId, markers: savedMarkers } = analysis;
  const [draftMarkers, setDraftMarkers] = useState<Markers | null>(null);
  const { mutate: storeMarkers, isPending } = useServiceMutation(saveMarkers);
  const markers = draftMarkers ?? savedMarkers;
  const hasChanges = !shallow(markers, savedMarkers);

  function saveDraft(): void {
    function onSuccess(): void {
      setDraftMarkers((latestMarkers) => (latestMarkers === markers ? null : latestMarkers));
      showToast({ message: t('common.saved') });
    }
    storeMarkers({ recordingId, markers }, { onSuccess });
  }

  function resetMarkers(): void {
    setDraftMarkers(null);
    if (!analysis.edited) return;
    const action = {
      label: t('common.undo'),
      onPress: () => storeMarkers({ recordingId, markers: savedMarkers }),
    };
    storeMarkers(
      { recordingId, markers: null },
      { onSuccess: () => showToast({ message: t('detail.template.wasReset'), action }) },
    );
  }

  return {
    markers,
    hasChanges,
    canReset: hasChanges || analysis.edited,
    isSaving: isPending,
    setMarkers: setDraftMarkers,
    saveDraft,
    resetMarkers,
  };
}
