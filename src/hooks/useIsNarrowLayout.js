import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_PX = 290;

/**
 * Returns whether a large font scale leaves so little width that a row should
 * drop its decoration rather than truncate its text.
 */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH_PX;
}
