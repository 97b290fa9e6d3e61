import Armchair from 'lucide-react-native/icons/armchair';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { getMissingValueReason } from '@/lib/measures/labels';

import { useDetail } from './DetailContext';
import { IconLine } from './IconLine';
import { SignalLoader } from './signal/SignalLoader';
import { TabPage } from './TabPage';

function RecordingAdvice(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Card className="gap-2">
      <Text role="heading" className="font-semibold">
        {t('detail.unreadable.adviceTitle')}
      </Text>
      <IconLine icon={Armchair} color="accent" text={t('detail.unreadable.advice.rest')} />
      <IconLine icon={Watch} color="accent" text={t('detail.unreadable.advice.fit')} />
      <IconLine icon={Timer} color="accent" text={t('detail.unreadable.advice.still')} />
    </Card>
  );
}

/** Replaces the tabs. The trace needs a sample rate and a duration within the import limits. */
export function UnreadableRecording(): ReactElement {
  const { t } = useLocalizer();
  const { recording, analysis } = useDetail();
  const hasTrace = analysis.unreadableReason === 'tooFewBeats' && recording.durationS > 0;
  const title = t('measures.quality.unreadable');
  const body = t('detail.unreadable.body', { reason: getMissingValueReason(t, analysis, 'HR') });
  return (
    <TabPage hasSummary={false}>
      {hasTrace ? (
        <>
          <Notice icon={TriangleAlert} tone="warning" title={title} message={body} />
          <SignalLoader />
        </>
      ) : (
        <EmptyState icon={TriangleAlert} tone="warning" title={title} body={body} />
      )}
      <RecordingAdvice />
    </TabPage>
  );
}
