import { createContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLocalizer } from '@/lib/hooks/useLocalizer';

type Direction = 'ltr' | 'rtl';

export const DirectionContext = createContext<Direction>('ltr');

function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: Direction }): ReactElement {
  return (
    <DirectionContext value={direction}>
      <View style={[{ direction }, style]} {...props} />
    </DirectionContext>
  );
}

/** Lays its children out in the direction of the app's language, without a restart. */
export function LanguageDirection(props: ViewProps): ReactElement {
  const { isRtl } = useLocalizer();
  return <DirectionView direction={isRtl ? 'rtl' : 'ltr'} {...props} />;
}

/** For traces and time axes, which run left to right in every language. */
export function LeftToRight(props: ViewProps): ReactElement {
  return <DirectionView direction="ltr" {...props} />;
}
