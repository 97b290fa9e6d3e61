import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Tone, TONES } from '@/components/ui/tones';

interface PointListProps {
  points: { icon: LucideIcon; text: string; tone?: Tone }[];
}

export function PointList({ points }: PointListProps): ReactElement {
  return (
    <Card className="gap-3.5">
      {points.map(({ icon, text, tone = 'accent' }) => (
        <View key={text} className="flex-row items-center gap-3">
          <Icon icon={icon} color={TONES[tone].color} />
          <Text className="flex-1 text-secondary">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
