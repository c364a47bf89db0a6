import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True at the text sizes where content that sits side by side has to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
