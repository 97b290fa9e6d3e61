import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { AccountCard } from '@/components/account/AccountCard';
import { AlertsBell } from '@/components/alerts/AlertsBell';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AboutSection } from '@/components/settings/AboutSection';
import { AnalysisSection } from '@/components/settings/AnalysisSection';
import { GeneralSection } from '@/components/settings/GeneralSection';
import { HealthSourceRow } from '@/components/settings/HealthSourceRow';
import { ListSection } from '@/components/ui/ListSection';
import { WithingsSourceRow } from '@/components/withings/WithingsSourceRow';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export default function SettingsRoute(): ReactElement {
  const { t } = useLocalizer();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen>
      <Header title={t('common.tabs.settings')} leading={null} trailing={<AlertsBell />} />
      <ScrollContent ref={scrollRef}>
        <AccountCard />
        <ListSection title={t('settings.sections.sources')}>
          <HealthSourceRow />
          <WithingsSourceRow />
        </ListSection>
        <AnalysisSection />
        <GeneralSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
