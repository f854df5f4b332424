import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { useThemeColors } from '@/hooks/use-theme'

const SPRING_CONFIG = { damping: 26, stiffness: 300, mass: 0.8 }

interface TabIndicatorProps {
  tabIndex: number
  tabWidth: number
}

export function TabIndicator({
  tabIndex,
  tabWidth,
}: TabIndicatorProps): ReactElement {
  const colors = useThemeColors()
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(tabIndex * tabWidth, SPRING_CONFIG) }],
  }))

  return (
    <Animated.View
      style={[
        styles.indicator,
        { width: tabWidth, backgroundColor: colors.primary },
        slideStyle,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, borderRadius: 26 },
})
