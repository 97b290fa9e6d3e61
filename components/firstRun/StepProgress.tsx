import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/components/ui/mergeClasses';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
}

export function StepProgress({ stepIndex, stepCount }: StepProgressProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const insets = useSafeAreaInsets();
  const label = t('firstRun.progress', {
    step: formatNumber(stepIndex + 1),
    total: formatNumber(stepCount),
  });

  // The steps share one route, so a screen reader does not announce the change by itself.
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="flex-row gap-2 px-6 py-4"
      style={{ marginTop: insets.top }}
    >
      {range(stepCount).map((index) => (
        <View
          key={index}
          className={mergeClasses(
            'h-1 flex-1 rounded-full',
            index <= stepIndex ? 'bg-accent' : 'bg-border',
          )}
        />
      ))}
    </View>
  );
}
