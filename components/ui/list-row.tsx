import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/constants/theme.constant'
import { useHasLargeText } from '@/hooks/use-has-large-text'
import { cn } from '@/utils/cn'

import { Icon, type IconName } from './icon'
import { IconTile } from './icon-tile'
import { Pressable } from './pressable'
import { Text } from './text'

/** A count stays beside the title at every text size. */
const MAX_COUNT_LENGTH = 3

interface ListRowProps {
  title: string
  subtitle?: string
  icon?: IconName
  tone?: Tone
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode
  value?: string | number
  /** A badge. With large text it moves below the title. */
  trailing?: ReactNode
  onPress?: () => void
  hasChevron?: boolean
  /** When defined, the row is a radio option with a check mark. */
  isSelected?: boolean
  isDestructive?: boolean
  isDisabled?: boolean
  className?: string
}

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive = false,
  tone = isDestructive ? 'danger' : 'neutral',
  leading = icon && <IconTile icon={icon} tone={tone} />,
  value,
  trailing,
  onPress,
  isSelected,
  hasChevron = Boolean(onPress) && isSelected === undefined,
  isDisabled = false,
  className,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText()
  const isValueBelow =
    hasLargeText && String(value ?? '').length > MAX_COUNT_LENGTH
  const rowClasses = cn(
    'min-h-14 flex-row items-center gap-3 px-4 py-2.5',
    isDisabled && 'opacity-50',
    className,
  )
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text
          variant="bodyLarge"
          weight="medium"
          color={isDestructive ? 'danger' : 'foreground'}
          numberOfLines={hasLargeText ? undefined : 2}
        >
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {isValueBelow && <Text color="muted">{value}</Text>}
        {hasLargeText && trailing ? (
          <View className="mt-1 items-start">{trailing}</View>
        ) : null}
      </View>
      {value !== undefined && !isValueBelow && (
        <Text color="muted" className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {!hasLargeText && trailing}
      {isSelected && <Icon name="check" color="link" />}
      {hasChevron && (
        <View className="-mx-1">
          <Icon name="chevron-right" color="muted" />
        </View>
      )}
    </>
  )

  if (!onPress) return <View className={rowClasses}>{content}</View>
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={rowClasses}
    >
      {content}
    </Pressable>
  )
}
