/** The Beatspan mark, in a 32 × 32 view box. */
export const LOGO = {
  size: 32,
  viewBox: '0 0 32 32',
  cornerRadius: 8,
  tracePath: 'M5 17h5l2.6-10 3.2 13 1.7-3h1.5q2.5-5.5 5 0h3',
  spanPath: 'M10 23.5v3M24 23.5v3M10 25h14',
  spanColor: '#d8c8ff',
} as const;
