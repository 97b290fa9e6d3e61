import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { AlertsBell } from '@/components/alerts/AlertsBell';
import { Header } from '@/components/layout/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { useIsImporting, useStartImport } from '@/lib/hooks/useImport';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function RecordingsHeader({ hasRecordings }: { hasRecordings: boolean }): ReactElement {
  const { t } = useLocalizer();
  const isImporting = useIsImporting();
  const startImport = useStartImport();
  return (
    <Header
      title={<Logo />}
      leading={
        hasRecordings && (
          <IconButton
            icon={Share}
            label={t('recordings.export')}
            // Balances the two trailing buttons, which keeps the logo centred.
            className="me-11"
            onPress={() => router.navigate('/export?from=recordings')}
          />
        )
      }
      trailing={
        <>
          {hasRecordings && (
            <IconButton
              icon={RefreshCw}
              size={20}
              label={t('recordings.import.check')}
              disabled={isImporting}
              onPress={() => startImport('refresh')}
            />
          )}
          <AlertsBell />
        </>
      }
    />
  );
}
