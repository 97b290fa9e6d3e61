import Bell from 'lucide-react-native/icons/bell';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { SOURCE_ICONS } from '@/components/measures/icons';
import { TopicRow } from '@/components/settings/TopicRow';
import { ListSection } from '@/components/ui/ListSection';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const SECTIONS = [
  {
    titleKey: 'deviceTitle',
    topics: [
      { key: 'healthData', icon: Lock },
      { key: 'preferences', icon: Settings },
      { key: 'notifications', icon: Bell },
      { key: 'deleted', icon: Trash },
    ],
  },
  {
    titleKey: 'remoteTitle',
    topics: [
      { key: 'backup', icon: Cloud },
      { key: 'withings', icon: SOURCE_ICONS.withings },
      { key: 'exports', icon: Share },
    ],
  },
] as const;

export default function PrivacyRoute(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <Header title={t('settings.privacy.title')} />
      <ScrollContent>
        <SummaryCard
          icon={ShieldCheck}
          title={t('settings.privacy.headline')}
          body={t('settings.privacy.intro')}
        />
        {SECTIONS.map(({ titleKey, topics }) => (
          <ListSection key={titleKey} title={t(`settings.privacy.${titleKey}`)}>
            {topics.map(({ key, icon }) => (
              <TopicRow
                key={key}
                icon={icon}
                title={t(`settings.privacy.${key}.title`)}
                body={t(`settings.privacy.${key}.body`)}
              />
            ))}
          </ListSection>
        ))}
      </ScrollContent>
    </Screen>
  );
}
