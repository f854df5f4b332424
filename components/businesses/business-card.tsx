import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { BusinessSummary } from '@/api/generated'
import { Card, Divider, Icon, Text } from '@/components/ui'
import { openBusiness } from '@/hooks/use-businesses'
import { cn } from '@/utils/cn'
import { formatMoney } from '@/utils/money'

import { BusinessIdentity } from './business-identity'

interface BusinessCardProps {
  business: BusinessSummary
  isActive: boolean
}

export function BusinessCard({
  business,
  isActive,
}: BusinessCardProps): ReactElement {
  const { t } = useTranslation('businesses')
  return (
    <Card
      onPress={() => openBusiness(business)}
      className={cn(
        'border-2 p-3.5',
        isActive ? 'border-primary' : 'border-transparent',
      )}
    >
      <BusinessIdentity
        business={business}
        trailing={
          isActive ? (
            <View
              role="img"
              aria-label={t('picker.active')}
              className="h-6 w-6 items-center justify-center rounded-full bg-primary"
            >
              <Icon name="check" size={16} color="on-primary" />
            </View>
          ) : (
            <Icon name="chevron-right" color="muted" />
          )
        }
      />
      {business.monthNetSales !== null && (
        <>
          <Divider />
          <View className="flex-row items-center gap-3">
            <Text color="muted" className="flex-1">
              {t('picker.monthSales')}
            </Text>
            <Text variant="subheading">
              {formatMoney(business.monthNetSales, business)}
            </Text>
          </View>
        </>
      )}
    </Card>
  )
}
