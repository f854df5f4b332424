import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated'

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void
}

export function SheetBackdrop({
  animatedIndex,
  onPress,
}: SheetBackdropProps): ReactElement {
  const { t } = useTranslation('common')
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }))

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('actions.dismiss')}
        onPress={onPress}
        className="flex-1 bg-black/50"
      />
    </Animated.View>
  )
}
