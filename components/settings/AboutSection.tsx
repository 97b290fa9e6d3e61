import Constants from 'expo-constants';
import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { TopicRow } from './TopicRow';

export function AboutSection(): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      <ListSection title={t('settings.sections.about')}>
        <ListRow
          icon={Ruler}
          title={t('settings.method.title')}
          onPress={() => router.navigate('/settings/method')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <TopicRow
          icon={Stethoscope}
          title={t('settings.disclaimerTitle')}
          body={t('common.fullDisclaimer')}
        />
      </ListSection>
      <View className="items-center gap-1 py-3">
        <Logo />
        <Text className="text-caption text-muted-foreground">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </>
  );
}
