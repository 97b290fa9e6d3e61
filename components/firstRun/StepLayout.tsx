import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { Text } from '@/components/ui/Text';

interface StepLayoutProps {
  illustration: ReactElement;
  /** Shown above the title. */
  overline?: ReactElement;
  title: string;
  body: string;
  /** The step's buttons. */
  actions: ReactNode;
  children?: ReactNode;
}

/**
 * One step of the first run. The illustration shrinks on a short screen. The buttons scroll with
 * the text, so the user cannot reach them without passing it.
 */
export function StepLayout({
  illustration,
  overline,
  title,
  body,
  actions,
  children,
}: StepLayoutProps): ReactElement {
  return (
    <ScrollContent className="gap-4 px-6 pb-2 pt-2">
      <View className="h-28 max-h-[228px] grow">{illustration}</View>
      <View className="items-start gap-2 pt-1">
        {overline}
        <Text role="heading" className="max-w-full font-bold text-display tracking-[-0.8px]">
          {title}
        </Text>
        <Text className="max-w-full text-muted-foreground">{body}</Text>
      </View>
      {children}
      <View className="mt-auto gap-1">{actions}</View>
    </ScrollContent>
  );
}
