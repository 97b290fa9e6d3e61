import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';

import type { EditableBeat } from '@/lib/ecg';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { findMarkerViolation } from '@/lib/measures/markerEdits';
import { showToast } from '@/lib/stores/toast';
import type { MarkerName, Markers } from '@/types/analysis';

import { useDetail } from '../DetailContext';

const STEP_MS = 2;

/** Its identity does not change during a drag, so the handles do not render again. */
export interface MarkerActions {
  selectMarker: (name: MarkerName) => void;
  /** Shows the values for a marker that is being dragged. `null` ends the preview. */
  previewMarkers: (changes: Partial<Markers> | null) => void;
  /** Applies valid `changes` to the draft. Otherwise it tells the user why they are invalid. */
  changeMarkers: (changes: Partial<Markers>) => void;
  stepMarker: (name: MarkerName, direction: 1 | -1) => void;
}

interface MarkerEditor {
  /** The median beat with the draft markers. */
  beat: EditableBeat;
  /** The draft markers with any drag in progress. */
  liveMarkers: Markers;
  selectedName: MarkerName;
  actions: MarkerActions;
}

export function useMarkerEditor(): MarkerEditor {
  const { t } = useLocalizer();
  const { analysis, markerDraft } = useDetail();
  const { markers, setMarkers } = markerDraft;
  const [selectedName, selectMarker] = useState<MarkerName>('tEnd');
  const [preview, previewMarkers] = useState<Partial<Markers> | null>(null);
  const beat = useMemo(() => ({ ...analysis, markers }), [analysis, markers]);

  const changeMarkers = useCallback(
    (changes: Partial<Markers>) => {
      const nextMarkers = { ...beat.markers, ...changes };
      const violation = findMarkerViolation({ ...beat, markers: nextMarkers });
      if (violation) {
        void notificationAsync(NotificationFeedbackType.Error);
        showToast({ message: t(`detail.template.violations.${violation}`) });
      } else {
        void selectionAsync();
        setMarkers(nextMarkers);
      }
    },
    [beat, setMarkers, t],
  );

  const actions = useMemo(() => {
    function stepMarker(name: MarkerName, direction: 1 | -1): void {
      const timeMs = markers[name];
      if (timeMs !== null) changeMarkers({ [name]: timeMs + direction * STEP_MS });
    }
    return { selectMarker, previewMarkers, changeMarkers, stepMarker };
  }, [markers, changeMarkers]);

  return { beat, liveMarkers: { ...markers, ...preview }, selectedName, actions };
}
