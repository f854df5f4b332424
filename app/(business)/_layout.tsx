import { Redirect, router, Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BrandTitle } from '@/components/auth/brand-title'
import { QueryState, TabScreen } from '@/components/layout'
import { PermissionGuard } from '@/components/navigation/permission-guard'
import { IconButton } from '@/components/ui'
import { useActiveBusinessQuery } from '@/hooks/use-active-business'
import { useDraftRecovery } from '@/hooks/use-draft'
import { useLocalNotifications } from '@/hooks/use-local-notifications'
import { useActiveBusinessStore } from '@/stores/active-business.store'

export const unstable_settings = { anchor: '(tabs)' }

export default function BusinessLayout(): ReactElement {
  const { t } = useTranslation('businesses')
  const businessId = useActiveBusinessStore((state) => state.businessId)
  const businessQuery = useActiveBusinessQuery()

  if (!businessId) return <Redirect href="/businesses" />
  // The key discards the previous business's screens and their state.
  if (businessQuery.data) return <BusinessStack key={businessId} />

  return (
    <TabScreen
      title={<BrandTitle />}
      headerRight={
        <IconButton
          icon="repeat"
          label={t('switchBusiness')}
          onPress={() => router.push('/businesses')}
        />
      }
    >
      <QueryState query={businessQuery}>{() => null}</QueryState>
    </TabScreen>
  )
}

function BusinessStack(): ReactElement {
  // In this order, a pressed notification opens above a restored form.
  useDraftRecovery()
  useLocalNotifications()
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <PermissionGuard routeName={route.name}>{children}</PermissionGuard>
      )}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  )
}
