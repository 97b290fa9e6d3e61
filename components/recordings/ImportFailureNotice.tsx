import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsImporting, useStartImport } from '@/lib/hooks/useImport';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useImportStatus } from '@/lib/stores/importStatus';

export function ImportFailureNotice(): ReactElement | null {
  const { t } = useLocalizer();
  const failure = useImportStatus((status) => status.failure);
  const isImporting = useIsImporting();
  const startImport = useStartImport();
  if (!failure) return null;

  const causes: string[] = failure.failedSources.map((source) =>
    t(`recordings.import.failedSources.${source}`),
  );
  if (failure.failedCount > 0) {
    causes.push(t('recordings.import.failedRecordings', { count: failure.failedCount }));
  }
  return (
    <Notice
      icon={TriangleAlert}
      tone="warning"
      title={t('recordings.import.failedTitle')}
      message={causes.join('\n')}
    >
      <Button
        label={t('common.retry')}
        variant="outline"
        className="min-h-11 border-0"
        isBusy={isImporting}
        onPress={() => startImport('refresh')}
      />
    </Notice>
  );
}
