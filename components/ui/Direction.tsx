import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Lays its children out in the direction of the app's language, without a restart. */
export function LanguageDirection({ style, ...props }: ViewProps): ReactElement {
  const { isRtl } = useLocalizer();
  return <View style={[{ direction: isRtl ? 'rtl' : 'ltr' }, style]} {...props} />;
}

/** For traces and time axes, which run left to right in every language. */
export function LeftToRight({ style, ...props }: ViewProps): ReactElement {
  return <View style={[{ direction: 'ltr' }, style]} {...props} />;
}
