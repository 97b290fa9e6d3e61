/** One family per weight, because Android does not select among loaded fonts by `fontWeight`. */
export const FONT_FAMILIES = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Font size and line height in points. Each key is a class name such as `text-body`. */
export const TEXT_SIZES = {
  hero: { fontSize: 40, lineHeight: 46 },
  display: { fontSize: 28, lineHeight: 33 },
  headline: { fontSize: 22, lineHeight: 28 },
  value: { fontSize: 20, lineHeight: 26 },
  title: { fontSize: 17, lineHeight: 22 },
  button: { fontSize: 16, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21 },
  secondary: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;
