import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { allowsLetterSpacing } from '@/lib/i18n/letterSpacing';

interface StepLayoutProps {
  illustration: ReactElement;
  /** Shown above the title. */
  overline?: ReactElement;
  title: string;
  body: string;
  /** Buttons that stay visible while the content scrolls. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** One step of the first run. The illustration shrinks on a short screen. */
export function StepLayout({
  illustration,
  overline,
  title,
  body,
  actions,
  children,
}: StepLayoutProps): ReactElement {
  return (
    <>
      <ScrollContent isAboveFooter={Boolean(actions)} className="gap-4 px-6 pb-2 pt-2">
        <View className="h-28 max-h-[228px] grow">{illustration}</View>
        <View className="items-start gap-2 pt-1">
          {overline}
          <Text
            role="heading"
            className={mergeClasses(
              'max-w-full font-bold text-display',
              allowsLetterSpacing(title) && 'tracking-[-0.8px]',
            )}
          >
            {title}
          </Text>
          <Text className="max-w-full text-muted-foreground">{body}</Text>
        </View>
        {children}
      </ScrollContent>
      {actions && <Footer className="gap-1 border-t-0 bg-transparent px-6">{actions}</Footer>}
    </>
  );
}
