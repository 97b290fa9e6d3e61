import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { navigateBack } from './navigateBack';

/** Bars grow less than content does, so that large text leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

const BUTTON_WIDTH_PT = 44;

interface HeaderProps {
  title: string | ReactElement;
  subtitle?: string;
  /** Defaults to the back button. Pass `null` on a tab screen. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The leading side matches their width while there is room, which centres the title. */
  trailingButtonCount?: number;
  className?: string;
}

function BackButton(): ReactElement {
  const { t } = useLocalizer();
  return (
    <IconButton
      icon={ChevronLeft}
      size={26}
      isDirectional
      label={t('common.back')}
      onPress={navigateBack}
    />
  );
}

export function Header({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
  trailingButtonCount = 1,
  className,
}: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={mergeClasses('border-b border-border bg-card', className)}
      style={{ paddingTop: insets.top }}
    >
      <View className="min-h-[52px] flex-row items-center px-1">
        <View className="min-w-11 shrink-[1000] flex-row">
          {leading}
          <View style={{ width: (trailingButtonCount - 1) * BUTTON_WIDTH_PT }} />
        </View>
        <View className="shrink grow items-center px-1 py-1">
          {typeof title === 'string' ? (
            <Text
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="text-center font-semibold text-title"
            >
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle && (
            <Text
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="text-center text-caption text-muted-foreground"
            >
              {subtitle}
            </Text>
          )}
        </View>
        <View className="min-w-11 flex-row">{trailing}</View>
      </View>
    </View>
  );
}
