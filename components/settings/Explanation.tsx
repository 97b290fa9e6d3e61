import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

/** A muted paragraph above or below the cards of a settings screen. */
export function Explanation({ children }: { children: string }): ReactElement {
  return <Text className="px-1 text-secondary text-muted-foreground">{children}</Text>;
}
