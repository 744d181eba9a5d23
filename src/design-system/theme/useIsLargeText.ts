import { useWindowDimensions } from 'react-native';

/** Layouts that put texts side by side need this window width at a font scale of 1. */
const MIN_SIDE_BY_SIDE_WIDTH = 300;

/** True when the system's font scale leaves no room for two texts side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
