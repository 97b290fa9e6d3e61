import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useThemeColors } from '@/lib/theme/useThemeColors';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Loads the bundled fonts and applies the colour tokens to navigation and the status bar. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = useThemeColors();
  const navigationTheme = useMemo(() => {
    const { background, card, border, foreground: text, accent: primary } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card, border, text, primary },
    };
  }, [baseTheme, colors]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
