import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getInitials } from '@/utils/text'

import { Icon } from './icon'
import { Image } from './image'
import { Text } from './text'

interface AvatarProps {
  name: string
  imageUrl?: string | null
  size?: number
}

export function Avatar({
  name,
  imageUrl,
  size = 44,
}: AvatarProps): ReactElement {
  const sizeStyle = { width: size, height: size }
  if (imageUrl) {
    return (
      <Image source={imageUrl} className="rounded-full" style={sizeStyle} />
    )
  }

  const initials = getInitials(name)
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-warning-fill"
      style={sizeStyle}
    >
      {initials ? (
        <Text
          variant={size >= 64 ? 'title' : size >= 44 ? 'bodyLarge' : 'body'}
          weight="bold"
          color="warning"
          maxFontSizeMultiplier={1}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="user" size={size * 0.45} color="warning" />
      )}
    </View>
  )
}
