import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/lib/theme/colors';

interface IconLineProps {
  icon: LucideIcon;
  color?: ColorToken;
  text: string;
}

export function IconLine({ icon, color = 'mutedForeground', text }: IconLineProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View className="pt-px">
        <Icon icon={icon} color={color} size={16} />
      </View>
      <Text className="flex-1 text-secondary text-muted-foreground">{text}</Text>
    </View>
  );
}
