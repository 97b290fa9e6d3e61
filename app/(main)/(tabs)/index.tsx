import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/account/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { ImportProgressBar } from '@/components/recordings/ImportProgressBar';
import { NoSourceBanner } from '@/components/recordings/NoSourceBanner';
import { RecordingsContent } from '@/components/recordings/RecordingsContent';
import { RecordingsHeader } from '@/components/recordings/RecordingsHeader';
import { ReconnectWithingsBanner } from '@/components/withings/ReconnectWithingsBanner';
import { useLatestRecording } from '@/lib/hooks/useRecordings';

export default function RecordingsRoute(): ReactElement {
  const hasRecordings = Boolean(useLatestRecording().data);
  return (
    <Screen>
      <RecordingsHeader hasRecordings={hasRecordings} />
      <OfflineBanner />
      <ReconnectWithingsBanner />
      {hasRecordings && <NoSourceBanner />}
      <ImportProgressBar />
      <RecordingsContent />
    </Screen>
  );
}
