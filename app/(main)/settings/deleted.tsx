import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { DeletedRecordingList } from '@/components/settings/DeletedRecordingList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useDeletedRecordings } from '@/lib/hooks/useRecordings';

export default function RecentlyDeletedRoute(): ReactElement {
  const { t } = useLocalizer();
  const recordings = useDeletedRecordings();
  return (
    <Screen>
      <Header title={t('settings.deleted.title')} />
      {recordings.data ? (
        <DeletedRecordingList recordings={recordings.data} />
      ) : (
        <QueryFallback queries={[recordings]} />
      )}
    </Screen>
  );
}
