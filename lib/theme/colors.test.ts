import { DARK_COLORS, LIGHT_COLORS } from './colors';

/** WCAG 2.2, "relative luminance". */
function computeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')].map((byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = [
  'foreground',
  'mutedForeground',
  'accent',
  'destructive',
  'warning',
  'pWave',
  'tWave',
];

const TEXT_AND_BACKGROUND_TOKENS = [
  ...TEXT_TOKENS.map((token) => [token, 'background']),
  ...TEXT_TOKENS.map((token) => [token, 'card']),
  ['foreground', 'raised'],
  ['mutedForeground', 'muted'],
  ['mutedForeground', 'accentTint'],
  ['accent', 'accentTint'],
  ['destructive', 'destructiveTint'],
  ['warning', 'warningTint'],
  ['primaryForeground', 'primary'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  test.each(TEXT_AND_BACKGROUND_TOKENS)(
    '%s text on %s meets WCAG AA',
    (textToken, backgroundToken) => {
      expect(computeContrast(colors[textToken], colors[backgroundToken])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
