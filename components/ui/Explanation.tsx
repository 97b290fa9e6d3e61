import type { ReactElement } from 'react';

import { Text } from './Text';

/** A muted paragraph above or below a card. */
export function Explanation({ children }: { children: string }): ReactElement {
  return <Text className="px-1 text-secondary text-muted-foreground">{children}</Text>;
}
