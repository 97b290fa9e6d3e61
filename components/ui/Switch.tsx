import { Root } from '@rn-primitives/switch';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { mergeClasses } from './mergeClasses';

const THUMB_TRAVEL_PT = 20;
const TRANSITION_MS = 160;

export interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  checked: boolean;
  onCheckedChange: (checked: boolean) => void;
  className?: string;
  /** Shown before the track. Pressing it also toggles the switch. */
  children?: ReactNode;
}

export function Switch({
  label,
  checked,
  onCheckedChange,
  className,
  children,
}: SwitchProps): ReactElement {
  const { isRtl } = useLocalizer();
  const travelPt = isRtl ? -THUMB_TRAVEL_PT : THUMB_TRAVEL_PT;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(checked ? travelPt : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Root
      aria-label={label}
      // The default is an English "on" or "off". Screen readers announce `checked` themselves.
      aria-valuetext=""
      checked={checked}
      onCheckedChange={onCheckedChange}
      className={mergeClasses('min-h-11 flex-row items-center active:opacity-70', className)}
    >
      {children}
      <View
        className={mergeClasses(
          'h-[30px] w-[50px] flex-row rounded-full p-0.5',
          checked ? 'bg-primary' : 'bg-switch-track',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-[26px] rounded-full bg-primary-foreground" />
        </Animated.View>
      </View>
    </Root>
  );
}
