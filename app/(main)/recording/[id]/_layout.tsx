import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/detail/DetailScreen';
import { RecordingNotFound } from '@/components/detail/RecordingNotFound';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useRecordingDetail } from '@/lib/hooks/useRecordings';

/** Limits the back swipe to the screen's edge, where it cannot take over a marker drag. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function RecordingLayout(): ReactElement {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = useRecordingDetail(id);
  const detail = detailQuery.data;
  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {detail ? (
        <DetailScreen key={id} detail={detail} />
      ) : (
        <>
          <Header title={t('detail.fallbackTitle')} />
          {detail === null ? <RecordingNotFound /> : <QueryFallback queries={[detailQuery]} />}
        </>
      )}
    </Screen>
  );
}
