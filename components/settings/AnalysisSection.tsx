import { router } from 'expo-router';
import Radical from 'lucide-react-native/icons/radical';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProfile, useThresholds } from '@/lib/hooks/useSettings';
import type { Localizer } from '@/lib/i18n/localizer';
import type { Thresholds } from '@/types/measures';

function describeThresholds({ t, formatNumber }: Localizer, thresholds: Thresholds): string {
  const enabledCount = Object.values(thresholds).filter(({ enabled }) => enabled).length;
  if (enabledCount === 0) return t('settings.thresholds.allOff');
  return t('settings.thresholds.enabledCount', { number: formatNumber(enabledCount) });
}

export function AnalysisSection(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { data: thresholds } = useThresholds();
  const { data: profile } = useProfile();
  return (
    <ListSection title={t('settings.sections.analysis')}>
      <ListRow
        icon={SlidersHorizontal}
        title={t('settings.thresholds.title')}
        value={thresholds && describeThresholds(localizer, thresholds)}
        onPress={() => router.navigate('/settings/thresholds')}
      />
      <ListRow
        icon={Radical}
        title={t('settings.formula.title')}
        value={profile && t(`measures.formulas.${profile.qtcFormula}`)}
        onPress={() => router.navigate('/settings/formula')}
      />
    </ListSection>
  );
}
