import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { hideToast, useToastStore } from '@/lib/stores/toast';

const FADE_DURATION_MS = 180;
const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;

/** Clears the tab bar and a footer with one row of buttons above the disclaimer. */
const BOTTOM_OFFSET_PT = 108;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      className="absolute inset-x-4"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET_PT, pointerEvents: action ? 'auto' : 'none' }}
    >
      <Animated.View entering={FadeInDown.duration(FADE_DURATION_MS)}>
        <View className="min-h-12 flex-row items-center rounded-xl bg-foreground">
          <Text className="flex-1 px-4 py-3 font-medium text-secondary text-background">
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
              className="min-h-12 justify-center px-4 active:opacity-60"
            >
              <Text className="font-bold text-secondary text-background underline">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
