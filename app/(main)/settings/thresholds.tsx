import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ThresholdsForm } from '@/components/thresholds/ThresholdsForm';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProfile, useThresholds } from '@/lib/hooks/useSettings';

export default function ThresholdsRoute(): ReactElement {
  const { t } = useLocalizer();
  const thresholds = useThresholds();
  const profile = useProfile();
  return (
    <Screen>
      <Header title={t('settings.thresholds.title')} />
      {thresholds.data && profile.data ? (
        <ThresholdsForm thresholds={thresholds.data} qtcFormula={profile.data.qtcFormula} />
      ) : (
        <QueryFallback queries={[thresholds, profile]} />
      )}
    </Screen>
  );
}
