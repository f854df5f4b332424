import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, Pressable, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'

const SHORTCUT_COUNT = 4

/** In order of preference; a role gets the first ones that it may open. */
const SHORTCUTS = [
  {
    name: 'sendBill',
    path: '/bills/new',
    icon: 'file-text',
    permission: 'manage_bills',
  },
  {
    name: 'trackLink',
    path: '/tracking-links',
    icon: 'link',
    permission: 'manage_marketing',
  },
  {
    name: 'designSite',
    path: '/site-designer',
    icon: 'layout',
    permission: 'manage_site',
  },
  {
    name: 'discounts',
    path: '/discounts',
    icon: 'percent',
    permission: 'manage_marketing',
  },
  {
    name: 'addOrder',
    path: '/order/new',
    icon: 'plus',
    permission: 'manage_orders',
  },
  {
    name: 'customers',
    path: '/customers',
    icon: 'users',
    permission: 'manage_customers',
  },
] as const

export function Shortcuts(): ReactElement {
  const { t } = useTranslation('home')
  const { permissions } = useActiveBusiness()
  const shortcuts = SHORTCUTS.filter(({ permission }) =>
    permissions.includes(permission),
  ).slice(0, SHORTCUT_COUNT)
  return (
    <View className="-mx-1 flex-row gap-1 pb-1">
      {shortcuts.map(({ name, path, icon }) => (
        <Pressable
          key={name}
          className="flex-1 items-center gap-1.5"
          onPress={() => router.push(path)}
        >
          <View className="h-14 w-14 items-center justify-center rounded-full bg-card">
            <Icon name={icon} size={22} />
          </View>
          <Text
            variant="caption"
            weight="medium"
            maxFontSizeMultiplier={1.15}
            className="text-center"
          >
            {t(`shortcuts.${name}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
