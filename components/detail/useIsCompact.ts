import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_PT = 680;

/** On a short screen or with large text, the summary and the disclaimer scroll with the content. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT_PT;
}
