import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/constants/theme.constant'
import { cn } from '@/utils/cn'

import { Icon, type IconName } from './icon'
import { TONE_FILL_CLASSES } from './tone'

const TILE_SIZES = {
  small: { className: 'h-9 w-9 rounded-[10px]', iconSize: 18 },
  medium: { className: 'h-11 w-11 rounded-xl', iconSize: 20 },
  large: { className: 'h-[72px] w-[72px] rounded-3xl', iconSize: 32 },
}

interface IconTileProps {
  icon: IconName
  tone?: Tone
  size?: keyof typeof TILE_SIZES
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 'small',
}: IconTileProps): ReactElement {
  const { className, iconSize } = TILE_SIZES[size]
  return (
    <View
      className={cn(
        'items-center justify-center',
        className,
        TONE_FILL_CLASSES[tone],
      )}
    >
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  )
}
