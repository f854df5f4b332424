import dayjs from 'dayjs'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar, Icon, Pressable, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'

function getDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  const hour = dayjs().hour()
  if (hour < 12) return 'morning'
  return hour < 17 ? 'afternoon' : 'evening'
}

export function HomeTitle(): ReactElement {
  const { t } = useTranslation('home')
  const { name, logoUrl } = useActiveBusiness()
  return (
    <Pressable
      aria-label={t('switchBusiness', { name })}
      className="max-w-full flex-row items-center gap-3 self-start"
      onPress={() => router.push('/businesses')}
    >
      <Avatar name={name} imageUrl={logoUrl} />
      <View className="shrink">
        <Text variant="caption" numberOfLines={1}>
          {t(`greeting.${getDayPeriod()}`)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="subheading" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Icon name="chevron-down" size={16} />
        </View>
      </View>
    </Pressable>
  )
}
