import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { EcgIllustration } from '@/components/illustrations/EcgIllustration';
import { navigateBack } from '@/components/layout/navigateBack';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useLatestRecording } from '@/lib/hooks/useRecordings';

import { ExportForm } from './ExportForm';
import { createInitialOptions, type ExportParams } from './exportOptions';

export function ExportContent({ params }: { params: ExportParams }): ReactElement {
  const { t, language } = useLocalizer();
  const latestQuery = useLatestRecording();
  const latest = latestQuery.data;
  if (latest === undefined) return <QueryFallback queries={[latestQuery]} />;
  if (latest)
    return <ExportForm initialOptions={createInitialOptions(params, latest.id, language)} />;
  return (
    <ScrollContent>
      <EmptyState
        icon={Share}
        illustration={<EcgIllustration />}
        title={t('export.empty.title')}
        body={t('export.empty.all')}
      >
        <Button variant="outline" label={t('common.back')} onPress={navigateBack} />
      </EmptyState>
    </ScrollContent>
  );
}
