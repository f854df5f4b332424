import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useThemeColors } from '@/hooks/use-theme'

export function AmberCard({ children }: { children: ReactNode }): ReactElement {
  const colors = useThemeColors()
  return (
    <View className="overflow-hidden rounded-2xl">
      <LinearGradient
        colors={[colors['primary-light'], colors['primary-dark']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  )
}
