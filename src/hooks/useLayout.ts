import { useWindowDimensions } from 'react-native';
import { usePlatform } from './usePlatform';

const LARGE_FONT_SCALE = 1.25;
const REGULAR_WINDOW_WIDTH = 360;

/** Whether the text is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  const { useFontScale } = usePlatform();
  return useFontScale() >= LARGE_FONT_SCALE;
}

/** Whether the phone is so narrow that rows need tighter spacing. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < REGULAR_WINDOW_WIDTH;
}
