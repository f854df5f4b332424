import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  CountBadge,
  Icon,
  Pressable,
  Text,
  type IconName,
} from '@/components/ui'
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen'

interface TabButtonProps {
  label: string
  icon: IconName
  isSelected: boolean
  badgeCount: number
  onPress: () => void
}

export function TabButton({
  label,
  icon,
  isSelected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation('common')
  const isNarrow = useIsNarrowScreen()
  const color = isSelected ? 'on-primary' : 'muted'
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0
          ? t('tabs.labelWithCount', { label, count: badgeCount })
          : label
      }
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5"
    >
      <View>
        <Icon name={icon} color={color} />
        {!isSelected && (
          <CountBadge count={badgeCount} className="-top-1.5 left-3.5" />
        )}
      </View>
      <Text
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className={isNarrow ? 'text-[10px] leading-[14px]' : 'text-2xs'}
      >
        {label}
      </Text>
    </Pressable>
  )
}
