import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SHADOWS, SPACING } from '@/constants/theme.constant'
import { useToastStore } from '@/stores/toast.store'

import { IconTile } from './icon-tile'
import { Text } from './text'

const TOAST_STYLES = {
  success: { icon: 'check', tone: 'success', durationMs: 2500 },
  info: { icon: 'info', tone: 'info', durationMs: 4000 },
  error: { icon: 'alert-circle', tone: 'danger', durationMs: 5000 },
} as const

/** Placed at the top, where neither the keyboard nor a sheet covers it. */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets()
  const { toast, clearToast } = useToastStore()

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeoutId = setTimeout(
      clearToast,
      TOAST_STYLES[toast.kind].durationMs,
    )
    return () => clearTimeout(timeoutId)
  }, [toast, clearToast])

  if (!toast) return null
  const { icon, tone } = TOAST_STYLES[toast.kind]
  return (
    <View style={[styles.container, { top: insets.top + 8 }]}>
      <Animated.View key={toast.id} entering={FadeInUp.duration(180)}>
        <View
          role="status"
          className="flex-row items-center gap-3 rounded-2xl border border-border bg-card py-2 pl-2 pr-4"
          style={SHADOWS.floating}
        >
          <IconTile icon={icon} tone={tone} />
          <Text weight="medium" className="shrink">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    pointerEvents: 'none',
  },
})
