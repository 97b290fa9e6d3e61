import { isSameYear } from 'date-fns/isSameYear';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Header } from '@/components/layout/Header';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Localizer } from '@/lib/i18n/localizer';
import { getWatchLabel } from '@/lib/measures/labels';
import type { Recording } from '@/types/recording';

import { useDetail } from './DetailContext';

function formatTitle({ t, formatDate }: Localizer, startedAt: number, now: number): string {
  return t('detail.title', {
    date: formatDate(startedAt, isSameYear(startedAt, now) ? 'weekdayDayMonth' : 'date'),
    time: formatDate(startedAt, 'time'),
  });
}

function formatSubtitle({ t }: Localizer, recording: Recording): string {
  const source = t(`measures.sources.${recording.source}`);
  if (recording.deviceClassification === null) return source;
  return t('detail.watchLabel', {
    source,
    label: getWatchLabel(t, recording.deviceClassification),
  });
}

export function DetailHeader({ onDelete }: { onDelete: () => void }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { getNow } = useDependencies();
  const { recording, analysis } = useDetail();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Header
        title={formatTitle(localizer, recording.startedAt, getNow())}
        subtitle={formatSubtitle(localizer, recording)}
        className={analysis.quality === 'unreadable' ? undefined : 'border-b-0'}
        trailingButtonCount={2}
        trailing={
          <>
            <IconButton
              icon={Share}
              label={t('detail.share')}
              onPress={() =>
                router.navigate({ pathname: '/export', params: { recordingId: recording.id } })
              }
            />
            <IconButton
              icon={Trash}
              label={t('detail.delete.action')}
              onPress={() => setIsConfirming(true)}
            />
          </>
        }
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('detail.delete.title')}
        body={t('detail.delete.body')}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
