import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface StepPointsProps {
  points: { icon: LucideIcon; text: string }[];
}

/** What the user should know before granting a permission. */
export function StepPoints({ points }: StepPointsProps): ReactElement {
  return (
    <Card className="gap-3 bg-background">
      {points.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <View className="size-8 items-center justify-center rounded-lg bg-accent-tint">
            <Icon icon={icon} color="accent" size={17} />
          </View>
          <Text className="flex-1 text-secondary">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
