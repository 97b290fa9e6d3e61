import type { AccessibilityProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view a slider for screen readers. A swipe up calls `onAdjust` with 1, down with -1. */
export function createAdjustableProps(
  label: string,
  valueText: string | undefined,
  onAdjust: (direction: 1 | -1) => void,
): AccessibilityProps {
  return {
    accessible: true,
    // On iOS, `role: 'slider'` does not set the trait that enables VoiceOver's swipes.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
