import type { ReactElement } from 'react'
import { View } from 'react-native'

import markImage from '@/assets/images/rafu-mark.png'
import { Image, Text } from '@/components/ui'

export function BrandTitle(): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Image
        source={markImage}
        className="h-10 w-10 rounded-none bg-transparent"
      />
      <Text variant="title">Rafu</Text>
    </View>
  )
}
