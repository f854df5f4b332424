import { Tabs } from 'expo-router'
import type { ReactElement } from 'react'

import { TabBar } from '@/components/navigation/tab-bar'
import { useHasPermission } from '@/hooks/use-active-business'

export default function TabsLayout(): ReactElement {
  const canManageProducts = useHasPermission('manage_products')
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={canManageProducts}>
        <Tabs.Screen name="products" />
      </Tabs.Protected>
    </Tabs>
  )
}
