import { type ReactElement, useState } from 'react';

import { SOURCE_ICONS } from '@/components/measures/icons';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RadioRow } from '@/components/ui/RadioRow';
import type { RowContentProps } from '@/components/ui/RowContent';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useRecordingPages, useRecordingSummaries } from '@/lib/hooks/useRecordings';
import { formatDateAndTime } from '@/lib/i18n/datePhrases';
import type { Localizer } from '@/lib/i18n/localizer';
import { describeMeasure } from '@/lib/measures/labels';
import { getRangeSide, RANGE_ARROWS } from '@/lib/measures/thresholds';
import { NO_FILTERS } from '@/lib/trends/periods';
import type { RecordingSummary } from '@/types/recording';

interface RecordingPickerProps {
  recordingId: string;
  onChange: (recordingId: string) => void;
}

/** An arrow replaces the words for a range side, so that the row keeps to one line. */
function formatQtc(localizer: Localizer, recording: RecordingSummary): string {
  const text = describeMeasure(localizer, { ...recording, outOfRange: [] }, 'QTc');
  const side = getRangeSide(recording.outOfRange, 'QTc');
  return side ? `${text} ${RANGE_ARROWS[side]}` : text;
}

function getRowContent(localizer: Localizer, recording: RecordingSummary): RowContentProps {
  const { quality, edited, source, startedAt } = recording;
  const details = [
    quality !== 'good' && localizer.t(`measures.quality.${quality}`),
    edited && localizer.t('measures.edited'),
    quality !== 'unreadable' && formatQtc(localizer, recording),
  ];
  return {
    icon: SOURCE_ICONS[source],
    title: formatDateAndTime(localizer, startedAt),
    subtitle: details.filter(Boolean).join(' · '),
  };
}

/** The selected recording, and a sheet that lists the others, newest first. */
export function RecordingPicker({ recordingId, onChange }: RecordingPickerProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selected = useRecordingSummaries({ ...NO_FILTERS, recordingId }).data?.at(0);
  const pages = useRecordingPages(NO_FILTERS);
  const title = t('export.picker.title');

  function selectRecording(id: string): void {
    setIsSheetOpen(false);
    onChange(id);
  }

  return (
    <ListSection>
      <ListRow
        {...(selected ? getRowContent(localizer, selected) : { title })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={title} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {pages.data ? (
          <ListSection>
            {pages.data.map((recording) => (
              <RadioRow
                key={recording.id}
                {...getRowContent(localizer, recording)}
                isSelected={recording.id === recordingId}
                onSelect={() => selectRecording(recording.id)}
              />
            ))}
          </ListSection>
        ) : (
          <QueryFallback queries={[pages]} />
        )}
        {pages.hasNextPage && (
          <Button
            variant="link"
            label={t('export.picker.showOlder')}
            isBusy={pages.isFetchingNextPage}
            onPress={pages.fetchNextPage}
          />
        )}
      </Sheet>
    </ListSection>
  );
}
