import { useWindowDimensions } from 'react-native'

const MIN_LARGE_FONT_SCALE = 1.25

/** True when the system's text size leaves no room for two texts on one line. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE
}
