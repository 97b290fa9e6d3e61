import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';

interface FormScreenProps {
  headerTitle: string;
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body: string;
  /** The fields and buttons. */
  children: ReactNode;
}

export function FormScreen({
  headerTitle,
  icon,
  tone,
  title,
  body,
  children,
}: FormScreenProps): ReactElement {
  return (
    <Screen>
      <Header title={headerTitle} />
      <ScrollContent className="gap-4 px-5 pt-7">
        <View className="items-center px-3 pb-1">
          <IconBadge icon={icon} tone={tone} variant="large" />
          <Text role="heading" className="mt-3 text-center font-bold text-headline">
            {title}
          </Text>
          <Text className="mt-1.5 text-center text-muted-foreground">{body}</Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}
