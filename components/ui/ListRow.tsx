import type { ReactElement } from 'react';

import { DisclosureIndicator } from './DisclosureIndicator';
import { OptionalPressable } from './OptionalPressable';
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';

interface ListRowProps extends RowContentProps {
  /** Text or a badge at the end of the row. */
  value?: string | ReactElement;
  onPress?: () => void;
  /** Pass false for a row that acts instead of opening another screen. */
  hasChevron?: boolean;
}

export function ListRow({
  value,
  onPress,
  hasChevron = true,
  ...content
}: ListRowProps): ReactElement {
  return (
    <OptionalPressable
      onPress={onPress}
      className={ROW_CLASSES}
      pressableClassName="active:bg-muted"
    >
      <RowContent {...content}>
        {typeof value === 'string' ? (
          <Text className="max-w-full text-secondary text-muted-foreground">{value}</Text>
        ) : (
          value
        )}
      </RowContent>
      {onPress && hasChevron && <DisclosureIndicator />}
    </OptionalPressable>
  );
}
