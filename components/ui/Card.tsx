import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from './mergeClasses';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClasses('rounded-2xl border border-border bg-card p-4', className)}
      {...props}
    />
  );
}
