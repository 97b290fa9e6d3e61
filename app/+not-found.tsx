import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { MessageScreen } from '@/components/app/MessageScreen';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export default function UnknownRoute(): ReactElement {
  const { t } = useLocalizer();
  return (
    <MessageScreen
      icon={Unlink}
      title={t('app.unknownRoute.title')}
      body={t('app.unknownRoute.body')}
    >
      <Button label={t('app.unknownRoute.action')} onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
