import { type ReactElement, useEffect } from 'react';

import { navigateBack } from '@/components/layout/navigateBack';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useMarkerDraft } from '@/lib/hooks/useMarkerDraft';
import { useServiceMutation } from '@/lib/hooks/useService';
import { markAlertsRead } from '@/lib/services/alerts';
import { deleteRecording, undeleteRecording } from '@/lib/services/deletion';
import { showToast } from '@/lib/stores/toast';
import type { RecordingDetail } from '@/types/recording';

import { DetailContext } from './DetailContext';
import { DetailHeader } from './DetailHeader';
import { DetailTabs } from './DetailTabs';
import { UnreadableRecording } from './UnreadableRecording';

export function DetailScreen({ detail }: { detail: RecordingDetail }): ReactElement {
  const { t } = useLocalizer();
  const { recordingId, quality, outOfRange } = detail.analysis;
  const markerDraft = useMarkerDraft(detail.analysis);

  const { mutate: markAsRead } = useServiceMutation(markAlertsRead, { onError: undefined });
  useEffect(() => {
    if (outOfRange.length > 0) markAsRead(recordingId);
  }, [markAsRead, recordingId, outOfRange]);

  const undeletion = useServiceMutation(undeleteRecording);
  const deletion = useServiceMutation(deleteRecording, {
    onSuccess: () => {
      navigateBack();
      showToast({
        message: t('detail.delete.done'),
        action: { label: t('common.undo'), onPress: () => undeletion.mutate(recordingId) },
      });
    },
  });

  function deleteOpenRecording(): void {
    // Otherwise the guard would ask about the markers of a recording that is gone.
    markerDraft.setMarkers(detail.analysis.markers);
    deletion.mutate(recordingId);
  }

  return (
    <DetailContext value={{ ...detail, markerDraft }}>
      <DetailHeader onDelete={deleteOpenRecording} />
      {quality === 'unreadable' ? <UnreadableRecording /> : <DetailTabs />}
      <UnsavedChangesGuard hasChanges={markerDraft.hasChanges} />
    </DetailContext>
  );
}
