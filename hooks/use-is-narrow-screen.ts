import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 340

/** Large system text leaves as little room as a narrow screen. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}
