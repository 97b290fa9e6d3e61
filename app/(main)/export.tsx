import { useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { ExportContent } from '@/components/export/ExportContent';
import type { ExportParams } from '@/components/export/exportOptions';
import { Header } from '@/components/layout/Header';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export default function ExportRoute(): ReactElement {
  const { t } = useLocalizer();
  const params = useLocalSearchParams<ExportParams>();
  return (
    <Screen>
      <Header
        title={t('export.title')}
        leading={<IconButton icon={X} label={t('common.close')} onPress={navigateBack} />}
      />
      <ExportContent params={params} />
    </Screen>
  );
}
