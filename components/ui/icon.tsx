import Feather from '@expo/vector-icons/Feather'
import type { ReactElement } from 'react'

import type { ColorName } from '@/constants/theme.constant'
import { useThemeColors } from '@/hooks/use-theme'

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

export function Icon({
  name,
  size = 20,
  color = 'foreground',
}: IconProps): ReactElement {
  const colors = useThemeColors()
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />
}
