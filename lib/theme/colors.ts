export const LIGHT_COLORS = {
  background: '#f8f8fa',
  card: '#ffffff',
  foreground: '#09090b',
  muted: '#f0f0f3',
  mutedForeground: '#65656f',
  /** The selected segment of a segmented control. */
  raised: '#ffffff',
  border: '#e4e4e7',
  switchTrack: '#d4d4d8',
  scrim: '#09090b',
  primary: '#7c3aed',
  primaryForeground: '#ffffff',
  accent: '#7c3aed',
  accentTint: '#f3edff',
  destructive: '#d42020',
  destructiveTint: '#feecec',
  warning: '#92400e',
  warningTint: '#fef3c7',
  pWave: '#0c7569',
  tWave: '#a55605',
  tWaveShading: '#ffa200',
  gridMinor: '#f1f1f4',
  gridMajor: '#dedee3',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

export type ThemeColors = Record<ColorToken, string>;

export const DARK_COLORS: ThemeColors = {
  background: '#09090b',
  card: '#131316',
  foreground: '#fafafa',
  muted: '#232327',
  mutedForeground: '#a1a1aa',
  raised: '#3f3f46',
  border: '#2b2b30',
  switchTrack: '#3f3f46',
  scrim: '#000000',
  primary: '#7c3aed',
  primaryForeground: '#ffffff',
  accent: '#a78bfa',
  accentTint: '#241a3d',
  destructive: '#f87171',
  destructiveTint: '#381618',
  warning: '#fcd34d',
  warningTint: '#33260a',
  pWave: '#2dd4bf',
  tWave: '#fbbf24',
  tWaveShading: '#ffa200',
  gridMinor: '#1b1b1f',
  gridMajor: '#2c2c32',
};

export const WAVE_SHADING_OPACITY = 0.12;
