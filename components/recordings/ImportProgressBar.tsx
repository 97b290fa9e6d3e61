import type { ReactElement } from 'react';

import { LabeledProgressBar } from '@/components/ui/LabeledProgressBar';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useImportStatus } from '@/lib/stores/importStatus';

/** Subscribes to the progress itself, so the list does not render again for each recording. */
export function ImportProgressBar(): ReactElement | null {
  const { t, formatNumber } = useLocalizer();
  const progress = useImportStatus((status) => status.progress);
  if (!progress) return null;
  const { source, completedCount, totalCount } = progress;
  const counts = { completed: formatNumber(completedCount), total: formatNumber(totalCount) };
  return (
    <LabeledProgressBar
      className="border-b border-border bg-card px-4 pb-3 pt-2.5"
      label={t('recordings.import.running', { source: t(`measures.sources.${source}`) })}
      valueText={t('recordings.import.progress', counts)}
      completedCount={completedCount}
      totalCount={totalCount}
    />
  );
}
