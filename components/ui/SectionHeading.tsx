import type { ReactElement } from 'react';

import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { allowsLetterSpacing } from '@/lib/i18n/letterSpacing';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  const { language } = useLocalizer();
  return (
    <Text
      role="heading"
      className={mergeClasses(
        'px-1 pb-2 pt-1 font-semibold text-caption text-muted-foreground',
        allowsLetterSpacing(title) && 'tracking-[0.5px]',
      )}
    >
      {title.toLocaleUpperCase(language)}
    </Text>
  );
}
