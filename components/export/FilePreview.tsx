import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { formatDateRange, joinUnbreakable } from '@/lib/i18n/datePhrases';
import { redactPerson } from '@/lib/reports/privacy';
import type { ExportPreview } from '@/lib/services/export/preview';

import { PreviewLayout } from './PreviewLayout';
import { EcgThumbnail } from './thumbnails/EcgThumbnail';
import { JsonThumbnail } from './thumbnails/JsonThumbnail';
import { TrendThumbnail } from './thumbnails/TrendThumbnail';

const FORMAT_PREVIEWS = {
  trend: { Thumbnail: TrendThumbnail, titleKey: 'report.title' },
  ecg: { Thumbnail: EcgThumbnail, titleKey: 'ecgReport.title' },
  json: { Thumbnail: JsonThumbnail, titleKey: 'export.preview.jsonTitle' },
} as const;

/** Memoized, so that progress does not draw the thumbnail again. */
export const FilePreview = memo(function FilePreview({
  preview,
}: {
  preview: ExportPreview;
}): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { format, recordings, pageCount, timeRange, settings } = preview;
  const { Thumbnail, titleKey } = FORMAT_PREVIEWS[format];
  const person = redactPerson(settings.personalDetails, settings.privacy, settings.createdAt);
  const hasNotes = settings.privacy.includeNotes && recordings.some(({ notes }) => notes !== '');
  const counts = [t('export.preview.recordings', { count: recordings.length })];
  if (pageCount !== null) counts.push(t('export.preview.pages', { count: pageCount }));
  return (
    <PreviewLayout
      tone="accent"
      thumbnail={<Thumbnail preview={preview} />}
      title={t(titleKey)}
      lines={[formatDateRange(localizer, timeRange), joinUnbreakable(counts, '·')]}
    >
      {person.name || person.dateOfBirth ? (
        <Badge tone="warning" icon={Eye} label={t('export.preview.withPersonalDetails')} />
      ) : (
        <Badge
          className="bg-card"
          icon={EyeOff}
          label={t('export.preview.withoutPersonalDetails')}
        />
      )}
      {hasNotes && <Badge tone="warning" icon={Eye} label={t('export.preview.withNotes')} />}
    </PreviewLayout>
  );
});
