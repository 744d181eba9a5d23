import { useWindowDimensions } from 'react-native';

/** The standard layouts need this window width at a font scale of 1. */
const MIN_STANDARD_WIDTH = 350;

/** True on the narrowest phones, and on wider ones when the system enlarges text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_STANDARD_WIDTH;
}
