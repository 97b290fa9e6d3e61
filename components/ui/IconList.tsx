import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import type { Tone } from './tones';

interface IconListProps {
  items: { icon: LucideIcon; text: string; tone?: Tone }[];
  className?: string;
}

/** A card of short statements, each with an icon in place of a bullet. */
export function IconList({ items, className }: IconListProps): ReactElement {
  return (
    <Card className={mergeClasses('gap-3', className)}>
      {items.map(({ icon, text, tone }) => (
        <View key={text} className="flex-row items-center gap-3">
          <IconBadge icon={icon} tone={tone} variant="square" />
          <Text className="flex-1 text-secondary">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
