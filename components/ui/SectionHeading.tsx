import type { ReactElement } from 'react';

import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  const { language, isRtl } = useLocalizer();
  // Letter spacing would break the joins of Arabic script.
  const spacingClass = !isRtl && 'tracking-[0.5px]';
  return (
    <Text
      role="heading"
      className={mergeClasses(
        'px-1 pb-2 pt-1 font-semibold text-caption text-muted-foreground',
        spacingClass,
      )}
    >
      {title.toLocaleUpperCase(language)}
    </Text>
  );
}
