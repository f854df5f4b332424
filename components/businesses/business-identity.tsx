import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Business } from '@/api/generated'
import { Avatar, Text } from '@/components/ui'

interface BusinessIdentityProps {
  business: Business
  badge?: ReactNode
  trailing: ReactNode
}

/** Logo, name, plan and the user's role. */
export function BusinessIdentity({
  business,
  badge,
  trailing,
}: BusinessIdentityProps): ReactElement {
  const { t } = useTranslation(['businesses', 'common'])
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={business.name} imageUrl={business.logoUrl} size={48} />
      {/* The badge wraps below the name when both do not fit. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text variant="subheading" numberOfLines={2}>
            {business.name}
          </Text>
          <Text variant="caption">
            {t('planAndRole', {
              plan: t(`common:plans.${business.plan}`),
              role: t(`common:roles.${business.role}`),
            })}
          </Text>
        </View>
        {badge}
      </View>
      {trailing}
    </View>
  )
}
