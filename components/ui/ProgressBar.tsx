import { Root } from '@rn-primitives/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactElement {
  const percent = Math.min(100, Math.round((100 * completedCount) / Math.max(1, totalCount)));
  return (
    <Root
      aria-label={label}
      value={percent}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-border"
    >
      <View className="rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </Root>
  );
}
