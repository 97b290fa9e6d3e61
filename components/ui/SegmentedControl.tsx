import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** Segments share the spare width, and wrap onto further rows when their labels do not fit. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses('flex-row flex-wrap rounded-xl bg-muted', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            className="min-h-11 min-w-11 max-w-full shrink grow p-[3px] active:opacity-60"
          >
            <View
              className={mergeClasses(
                'grow justify-center rounded-[9px] border border-transparent px-0.5',
                isSelected && 'border-border bg-raised',
              )}
            >
              <Text
                className={mergeClasses(
                  'text-center font-semibold text-secondary',
                  !isSelected && 'text-muted-foreground',
                )}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
