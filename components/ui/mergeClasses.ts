import { extendTailwindMerge } from 'tailwind-merge';

import { TEXT_SIZES } from '@/lib/theme/typography';

/** Joins class names. Of two classes for the same property, the later one wins. */
export const mergeClasses = extendTailwindMerge({
  extend: { classGroups: { 'font-size': [{ text: Object.keys(TEXT_SIZES) }] } },
});
