import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/constants/theme.constant'
import { cn } from '@/utils/cn'

import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import { Text } from './text'
import { TONE_FILL_CLASSES } from './tone'

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
  info: 'info',
  neutral: 'info',
}

interface NoticeProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  action?: { label: string; onPress: () => void }
  className?: string
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  className,
}: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={cn(
        'flex-row gap-2.5 rounded-2xl p-3.5',
        TONE_FILL_CLASSES[tone],
        className,
      )}
    >
      <View className="pt-px">
        <Icon name={icon} size={18} color={tone} />
      </View>
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text color={tone}>{message}</Text>
        {action && (
          <Pressable
            onPress={() => action.onPress()}
            className="-mb-3 -mt-1 min-h-11 flex-row items-center gap-1 self-start"
          >
            <Text weight="bold" color={tone} className="shrink">
              {action.label}
            </Text>
            <Icon name="chevron-right" size={16} color={tone} />
          </Pressable>
        )}
      </View>
    </View>
  )
}
