import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="destructive" size={15} />
      </View>
      <Text className="flex-1 text-secondary text-destructive">{message}</Text>
    </View>
  );
}
