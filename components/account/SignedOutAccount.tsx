import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BackupIllustration } from '@/components/illustrations/BackupIllustration';
import { Footer } from '@/components/layout/Footer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { IconList } from '@/components/ui/IconList';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function SignedOutAccount(): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      <ScrollContent isAboveFooter className="gap-4">
        <BackupIllustration />
        <View className="gap-1.5 px-1">
          <Text role="heading" className="font-bold text-display">
            {t('account.intro.title')}
          </Text>
          <Text className="text-muted-foreground">{t('account.intro.body')}</Text>
        </View>
        <IconList
          items={[
            { icon: CloudUpload, text: t('account.intro.automatic') },
            { icon: LockKeyhole, text: t('account.intro.encrypted') },
            { icon: Smartphone, text: t('account.intro.restore') },
          ]}
        />
      </ScrollContent>
      <Footer>
        <Button
          label={t('account.signUp.action')}
          onPress={() => router.push('/account/sign-up')}
        />
        <Button
          variant="outline"
          label={t('account.signIn.action')}
          onPress={() => router.push('/account/sign-in')}
        />
      </Footer>
    </>
  );
}
