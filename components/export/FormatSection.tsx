import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Explanation } from '@/components/ui/Explanation';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MAX_PDF_PAGE_COUNT } from '@/lib/services/export/ecgPdf';
import { EXPORT_FORMATS } from '@/lib/services/export/types';

import type { OptionsSectionProps } from './exportOptions';

export function FormatSection({
  options,
  onChange,
  isZip,
}: OptionsSectionProps & { isZip: boolean }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <View>
      <SectionHeading title={t('export.format')} />
      <View className="gap-2">
        <SegmentedControl
          label={t('export.format')}
          options={EXPORT_FORMATS.map((value) => ({
            value,
            label: t(`export.formats.${value}.label`),
          }))}
          value={options.format}
          onChange={(format) => onChange({ format })}
        />
        <Explanation>{t(`export.formats.${options.format}.description`)}</Explanation>
        {isZip && (
          <Notice
            icon={FileArchive}
            message={t('export.zipNotice', { limit: formatNumber(MAX_PDF_PAGE_COUNT) })}
          />
        )}
      </View>
    </View>
  );
}
