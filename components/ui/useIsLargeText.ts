import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, below which side-by-side text no longer fits. */
const MIN_SCALED_WIDTH = 280;

/** Whether the text is so large for the window that rows should stack their columns. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
