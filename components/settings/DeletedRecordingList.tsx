import { millisecondsInDay } from 'date-fns/constants';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { EcgIllustration } from '@/components/illustrations/EcgIllustration';
import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Explanation } from '@/components/ui/Explanation';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import { PURGE_DELAY_MS, undeleteRecording } from '@/lib/services/deletion';
import { showToast } from '@/lib/stores/toast';
import type { DeletedRecordingSummary } from '@/types/recording';

import { DeletedRecordingCard } from './DeletedRecordingCard';

export function DeletedRecordingList({
  recordings,
}: {
  recordings: DeletedRecordingSummary[];
}): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const restore = useServiceMutation(undeleteRecording, {
    onSuccess: () => showToast({ message: t('settings.deleted.restored') }),
  });
  const intro = t('settings.deleted.intro', {
    dayCount: formatNumber(PURGE_DELAY_MS / millisecondsInDay),
  });
  return (
    <CardList
      data={recordings}
      renderItem={({ item }) => (
        <DeletedRecordingCard recording={item} onRestore={() => restore.mutate(item.id)} />
      )}
      ListHeaderComponent={recordings.length > 0 ? <Explanation>{intro}</Explanation> : undefined}
      ListEmptyComponent={
        <EmptyState
          icon={Trash}
          illustration={<EcgIllustration />}
          title={t('settings.deleted.emptyTitle')}
          body={intro}
        />
      }
    />
  );
}
