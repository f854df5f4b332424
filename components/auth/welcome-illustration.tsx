import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import bagImage from '@/assets/images/showcase/bag.jpg'
import dressImage from '@/assets/images/showcase/dress.jpg'
import sandalsImage from '@/assets/images/showcase/sandals.jpg'
import { IconTile, Image, Text } from '@/components/ui'
import { SHADOWS } from '@/constants/theme.constant'
import { useHasLargeText } from '@/hooks/use-has-large-text'
import { useThemeColors } from '@/hooks/use-theme'
import { cn } from '@/utils/cn'

const HEIGHT_RATIO = 0.36
const COMPACT_HEIGHT_RATIO = 0.24
const MIN_TALL_WINDOW_HEIGHT = 780

/** Three products on a shelf, and a payment. It shrinks so that the form stays on screen. */
export function WelcomeIllustration(): ReactElement | null {
  const colors = useThemeColors()
  const { height } = useWindowDimensions()
  const isTall = height >= MIN_TALL_WINDOW_HEIGHT
  const hasLargeText = useHasLargeText()
  if (hasLargeText) return null

  return (
    <View
      aria-hidden
      className={cn(
        'overflow-hidden rounded-3xl',
        isTall ? 'px-5 pb-20' : 'px-8 pb-3',
      )}
      style={{
        height: height * (isTall ? HEIGHT_RATIO : COMPACT_HEIGHT_RATIO),
      }}
    >
      <LinearGradient
        colors={[colors['primary-light'], colors['primary-dark']]}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 flex-row items-end justify-center gap-2 px-2 pb-1.5 pt-5">
        <Image
          source={sandalsImage}
          className="h-3/5 flex-[4] rounded-2xl border-[3px] border-white"
        />
        <Image
          source={dressImage}
          className="h-full flex-[6] rounded-2xl border-[3px] border-white"
        />
        <Image
          source={bagImage}
          className="h-3/4 flex-[5] rounded-2xl border-[3px] border-white"
        />
      </View>
      <View className="h-2.5 rounded-full bg-on-primary" />
      {isTall && <PaymentCard />}
    </View>
  )
}

function PaymentCard(): ReactElement {
  const { t } = useTranslation('auth')
  return (
    <View
      className="absolute bottom-3.5 flex-row items-center gap-2.5 self-center rounded-2xl bg-card py-2 pl-2 pr-4"
      style={SHADOWS.floating}
    >
      <IconTile icon="check" tone="success" />
      <View>
        <Text weight="bold" maxFontSizeMultiplier={1}>
          {t('illustration.amount')}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1}>
          {t('illustration.status')}
        </Text>
      </View>
    </View>
  )
}
