import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Activity from 'lucide-react-native/icons/activity';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { MAX_BAR_FONT_SCALE } from './Header';

export const TABS = [
  { routeName: 'index', icon: Activity, labelKey: 'common.tabs.recordings' },
  { routeName: 'trends', icon: ChartLine, labelKey: 'common.tabs.trends' },
  { routeName: 'settings', icon: Settings, labelKey: 'common.tabs.settings' },
] as const;

/** On iOS, the `tab` role sets no trait, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useLocalizer();

  function selectTab(tabIndex: number): void {
    const route = state.routes[tabIndex];
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, icon, labelKey }, tabIndex) => {
        const isSelected = state.index === tabIndex;
        return (
          <Pressable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => selectTab(tabIndex)}
            className="min-h-[52px] flex-1 items-center justify-center gap-0.5 px-1 pt-1 active:opacity-60"
          >
            <Icon icon={icon} size={24} color={isSelected ? 'accent' : 'mutedForeground'} />
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className={mergeClasses(
                'font-medium text-caption',
                isSelected ? 'text-accent' : 'text-muted-foreground',
              )}
            >
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
