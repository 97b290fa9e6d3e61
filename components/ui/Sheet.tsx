import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View, type ViewStyle } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { LanguageDirection } from './Direction';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const SLIDE_DURATION_MS = 240;
const MIN_BOTTOM_PADDING_PT = 12;
const PANEL_STYLE: ViewStyle = { maxHeight: '88%' };

export function Sheet({ title, isOpen, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <LanguageDirection className="flex-1 justify-end">
        <Pressable aria-hidden onPress={onClose} className="absolute inset-0 bg-scrim/50" />
        <Animated.View entering={SlideInDown.duration(SLIDE_DURATION_MS)} style={PANEL_STYLE}>
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-3xl border border-b-0 border-border bg-background"
            style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING_PT) }}
          >
            <View className="flex-row items-center pe-2 ps-5 pt-2.5">
              <Text role="heading" className="flex-1 font-semibold text-title">
                {title}
              </Text>
              <IconButton
                icon={X}
                color="mutedForeground"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView className="shrink grow-0" contentContainerClassName="gap-3 px-4 pb-3 pt-1">
              {children}
            </ScrollView>
            {footer && <View className="gap-2 px-4 pt-1">{footer}</View>}
          </View>
        </Animated.View>
      </LanguageDirection>
    </Modal>
  );
}
