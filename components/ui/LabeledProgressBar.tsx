import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface LabeledProgressBarProps extends ComponentProps<typeof ProgressBar> {
  /** Such as "3 of 60". */
  valueText: string;
  className?: string;
}

/** A `ProgressBar` below its visible label and value. */
export function LabeledProgressBar({
  valueText,
  className,
  ...barProps
}: LabeledProgressBarProps): ReactElement {
  return (
    <View className={mergeClasses('gap-2', className)}>
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        <Text className="max-w-full font-medium text-secondary">{barProps.label}</Text>
        <Text className="text-secondary text-muted-foreground">{valueText}</Text>
      </View>
      <ProgressBar {...barProps} />
    </View>
  );
}
