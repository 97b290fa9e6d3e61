import nativeWindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './lib/theme/colors';
import { FONT_FAMILIES, TEXT_SIZES } from './lib/theme/typography';

function convertToKebabCase(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Stores each colour as its RGB channels, so that a class can add an opacity such as `/40`. */
function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hexColor]) => [
      `--${convertToKebabCase(token)}`,
      Buffer.from(hexColor.slice(1), 'hex').join(' '),
    ]),
  );
}

const colorNames = Object.keys(LIGHT_COLORS).map(convertToKebabCase);

export default {
  content: { relative: true, files: ['./{app,components}/**/*.{ts,tsx}'] },
  presets: [nativeWindPreset],
  darkMode: 'class',
  // `font-bold` and the other weights select a font family instead.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        colorNames.map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: Object.fromEntries(
      Object.entries(TEXT_SIZES).map(([name, { fontSize, lineHeight }]) => [
        name,
        [`${fontSize}px`, `${lineHeight}px`] as [string, string],
      ]),
    ),
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(DARK_COLORS) },
      }),
    ),
  ],
} satisfies Config;
