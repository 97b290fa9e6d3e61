import type { ReactElement } from 'react';

import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface QuantityProps {
  value: number | null;
  unit: string;
  size?: 'hero' | 'value' | 'title';
  isOutOfRange?: boolean;
}

const SIZE_CLASSES = {
  hero: 'font-bold text-hero tracking-[-1.5px]',
  value: 'font-bold text-value',
  title: 'font-semibold text-title',
};

/** A large number followed by its small unit, or a dash for `null`. */
export function Quantity({
  value,
  unit,
  size = 'value',
  isOutOfRange,
}: QuantityProps): ReactElement {
  const { formatNumber } = useLocalizer();
  // The unit sets no line height: iOS would apply it to the whole line and clip the number.
  const unitSizeClass = size === 'hero' ? 'text-[15px]' : 'text-[12px]';
  return (
    <Text
      className={mergeClasses(
        SIZE_CLASSES[size],
        isOutOfRange && 'text-destructive',
        value === null && 'text-muted-foreground',
      )}
    >
      {formatNumber(value)}
      {value !== null && (
        <Text
          className={mergeClasses('tracking-[0px] text-muted-foreground', unitSizeClass)}
        >{` ${unit}`}</Text>
      )}
    </Text>
  );
}
