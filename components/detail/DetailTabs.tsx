import { type MaterialTopTabNavigationOptions, TopTabs } from 'expo-router/js-top-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/components/layout/Header';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ThemeColors } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { MeasureSummary } from './MeasureSummary';
import { useIsCompact } from './useIsCompact';

function renderLabel({ focused, children }: { focused: boolean; children: string }): ReactElement {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      className={mergeClasses(
        'text-center font-semibold text-[14px]',
        focused ? 'text-accent' : 'text-muted-foreground',
      )}
    >
      {children}
    </Text>
  );
}

function createScreenOptions(colors: ThemeColors): MaterialTopTabNavigationOptions {
  return {
    lazy: true,
    tabBarLabel: renderLabel,
    tabBarPressColor: colors.muted,
    tabBarPressOpacity: 0.6,
    tabBarItemStyle: { minHeight: 44, paddingHorizontal: 4, paddingVertical: 0 },
    tabBarIndicatorStyle: { height: 2, backgroundColor: colors.accent },
    tabBarStyle: {
      elevation: 0,
      shadowOpacity: 0,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
  };
}

export function DetailTabs(): ReactElement {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();
  return (
    <>
      {!isCompact && <MeasureSummary className="pt-1" />}
      <TopTabs
        backBehavior="none"
        initialLayout={{ width }}
        screenOptions={createScreenOptions(colors)}
      >
        <TopTabs.Screen
          name="index"
          options={{ title: t('detail.tabs.signal'), swipeEnabled: false }}
        />
        <TopTabs.Screen
          name="template"
          options={{ title: t('detail.tabs.template'), swipeEnabled: false }}
        />
        <TopTabs.Screen name="hrv" options={{ title: t('detail.tabs.hrv') }} />
        <TopTabs.Screen name="notes" options={{ title: t('detail.tabs.notes') }} />
      </TopTabs>
    </>
  );
}
