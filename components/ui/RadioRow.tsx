import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={mergeClasses(ROW_CLASSES, 'active:bg-muted')}
    >
      <RowContent {...content} />
      <View className="w-5">{isSelected && <Icon icon={Check} color="accent" />}</View>
    </Pressable>
  );
}
