import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows. Each row draws its top border, and the card clips the first one. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  return (
    <View>
      {title && <SectionHeading title={title} />}
      <Card className="overflow-hidden p-0">
        <View className="-mt-px">{children}</View>
      </Card>
      {footer && <Text className="px-1 pt-2 text-secondary text-muted-foreground">{footer}</Text>}
    </View>
  );
}
