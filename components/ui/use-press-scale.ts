import type { PressableProps, ViewStyle } from 'react-native'
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated'

const PRESSED_SCALE = 0.97
const TIMING_CONFIG = { duration: 100 }

interface PressScale {
  scaleStyle: AnimatedStyle<ViewStyle>
  pressHandlers: Pick<PressableProps, 'onPressIn' | 'onPressOut'>
}

/** An animated version of Pressable's scale. Too costly for every row of a list. */
export function usePressScale(): PressScale {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }))
  return {
    scaleStyle,
    pressHandlers: {
      onPressIn: () => scale.set(withTiming(pressedScale, TIMING_CONFIG)),
      onPressOut: () => scale.set(withTiming(1, TIMING_CONFIG)),
    },
  }
}
