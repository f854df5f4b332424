import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BusinessIdentity } from '@/components/businesses/business-identity'
import { Badge, Card, Icon } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'

export function BusinessHeader(): ReactElement {
  const { t } = useTranslation(['businesses', 'more'])
  const business = useActiveBusiness()
  const isApproved = business.verified === 'approved'
  return (
    <Card
      accessibilityLabel={`${business.name}, ${t('switchBusiness')}`}
      onPress={() => router.push('/businesses')}
    >
      <BusinessIdentity
        business={business}
        trailing={<Icon name="repeat" size={18} color="muted" />}
        badge={
          isApproved && <Badge tone="success" label={t('more:idApproved')} />
        }
      />
    </Card>
  )
}
