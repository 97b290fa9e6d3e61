import type { ColorToken } from '@/lib/theme/colors';

export type Tone = 'neutral' | 'accent' | 'warning' | 'destructive';

/** A tinted background and the content colour that is legible on it. */
export const TONES: Record<
  Tone,
  { backgroundClass: string; textClass: string; color: ColorToken }
> = {
  neutral: {
    backgroundClass: 'bg-muted',
    textClass: 'text-muted-foreground',
    color: 'mutedForeground',
  },
  accent: { backgroundClass: 'bg-accent-tint', textClass: 'text-accent', color: 'accent' },
  warning: { backgroundClass: 'bg-warning-tint', textClass: 'text-warning', color: 'warning' },
  destructive: {
    backgroundClass: 'bg-destructive-tint',
    textClass: 'text-destructive',
    color: 'destructive',
  },
};
