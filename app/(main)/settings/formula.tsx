import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { FormulaSettings } from '@/components/settings/FormulaSettings';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProfile } from '@/lib/hooks/useSettings';

export default function FormulaRoute(): ReactElement {
  const { t } = useLocalizer();
  const profile = useProfile();
  return (
    <Screen>
      <Header title={t('settings.formula.title')} />
      {profile.data ? (
        <FormulaSettings qtcFormula={profile.data.qtcFormula} />
      ) : (
        <QueryFallback queries={[profile]} />
      )}
    </Screen>
  );
}
