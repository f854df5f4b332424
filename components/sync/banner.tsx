import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, Pressable, Text, type IconName } from '@/components/ui'
import { cn } from '@/utils/cn'

interface BannerProps {
  message: string
  tone: 'warning' | 'danger'
  icon: IconName
  onPress?: () => void
}

export function Banner({
  message,
  tone,
  icon,
  onPress,
}: BannerProps): ReactElement {
  const Container = onPress ? Pressable : View
  return (
    <Container
      role={onPress ? 'button' : 'status'}
      hitSlop={4}
      onPress={onPress}
      className={cn(
        'flex-row items-center gap-2 rounded-xl px-3 py-2.5',
        tone === 'danger' ? 'bg-danger-fill' : 'bg-warning-fill',
      )}
    >
      <Icon name={icon} size={16} color={tone} />
      <Text variant="caption" weight="medium" color={tone} className="flex-1">
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" size={16} color={tone} />}
    </Container>
  )
}
