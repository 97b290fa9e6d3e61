import type { UseQueryResult } from '@tanstack/react-query';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ExportPreview } from '@/lib/services/export/preview';
import type { ExportScope } from '@/lib/services/export/types';

import { FilePreview } from './FilePreview';
import { PreviewLayout } from './PreviewLayout';

interface PreviewCardProps {
  query: UseQueryResult<ExportPreview | null>;
  scopeKind: ExportScope['kind'];
}

const BLANK_PAGE = (
  <View className="h-[136px] w-24 items-center justify-center rounded border border-dashed border-muted-foreground/50">
    <Icon icon={FileSearch} color="mutedForeground" size={26} />
  </View>
);

export function PreviewCard({ query, scopeKind }: PreviewCardProps): ReactElement {
  const { t } = useLocalizer();
  if (query.isPending) return <Skeleton className="h-[168px] rounded-2xl" />;
  if (query.data) return <FilePreview preview={query.data} />;
  return (
    <PreviewLayout
      tone="neutral"
      thumbnail={BLANK_PAGE}
      title={t(query.isError ? 'export.preview.failed' : 'export.empty.title')}
      lines={query.isError ? [] : [t(`export.empty.${scopeKind}`)]}
    />
  );
}
