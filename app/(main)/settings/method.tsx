import Activity from 'lucide-react-native/icons/activity';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Timer from 'lucide-react-native/icons/timer';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { BeatAnatomyCard } from '@/components/settings/BeatAnatomyCard';
import { TopicRow } from '@/components/settings/TopicRow';
import { ListSection } from '@/components/ui/ListSection';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const SECTIONS = [
  {
    titleKey: 'stepsTitle',
    topics: [
      { key: 'filter', icon: AudioWaveform },
      { key: 'beats', icon: Activity },
      { key: 'template', icon: Layers },
      { key: 'markers', icon: Ruler },
      { key: 'hrv', icon: HeartPulse },
    ],
  },
  {
    titleKey: 'limitsTitle',
    topics: [
      { key: 'singleLead', icon: Watch },
      { key: 'errors', icon: ScanSearch },
      { key: 'shortRecording', icon: Timer },
      { key: 'noDiagnosis', icon: Stethoscope },
    ],
  },
] as const;

export default function MethodRoute(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <Header title={t('settings.method.title')} />
      <ScrollContent>
        <BeatAnatomyCard />
        {SECTIONS.map(({ titleKey, topics }) => (
          <ListSection key={titleKey} title={t(`settings.method.${titleKey}`)}>
            {topics.map(({ key, icon }) => (
              <TopicRow
                key={key}
                icon={icon}
                title={t(`settings.method.${key}.title`)}
                body={t(`settings.method.${key}.body`)}
              />
            ))}
          </ListSection>
        ))}
      </ScrollContent>
    </Screen>
  );
}
