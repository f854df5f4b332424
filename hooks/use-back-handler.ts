import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { BackHandler } from 'react-native'

/** While `isEnabled`, Android's back button calls `onBack`, which must be stable, and the screen stays. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack()
          return true
        },
      )
      return () => subscription.remove()
    }, [isEnabled, onBack]),
  )
}
