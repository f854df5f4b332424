import type { ReactElement } from 'react'
import { View } from 'react-native'

import bagImage from '@/assets/images/showcase/bag.jpg'
import dressImage from '@/assets/images/showcase/dress.jpg'
import sandalsImage from '@/assets/images/showcase/sandals.jpg'
import { Image } from '@/components/ui'
import { SHADOWS } from '@/constants/theme.constant'

const PHOTO_CLASSES =
  'absolute h-32 w-[104px] rounded-2xl border-4 border-white'

/** The illustration of the empty states. */
export function PhotoFan(): ReactElement {
  return (
    <View aria-hidden className="h-40 w-64 items-center">
      <Image
        source={sandalsImage}
        className={`${PHOTO_CLASSES} left-1 top-4`}
        style={[SHADOWS.floating, { transform: [{ rotate: '-10deg' }] }]}
      />
      <Image
        source={bagImage}
        className={`${PHOTO_CLASSES} right-1 top-4`}
        style={[SHADOWS.floating, { transform: [{ rotate: '10deg' }] }]}
      />
      <Image
        source={dressImage}
        className={PHOTO_CLASSES}
        style={SHADOWS.floating}
      />
    </View>
  )
}
