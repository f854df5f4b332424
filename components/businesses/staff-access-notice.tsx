import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Business } from '@/api/generated'
import { Notice } from '@/components/ui'
import { openBusiness } from '@/hooks/use-businesses'

/** A user without a business has no picker in which to see that they joined one. */
export function StaffAccessNotice({
  business,
}: {
  business: Business
}): ReactElement {
  const { t } = useTranslation('businesses')
  return (
    <Notice
      tone="success"
      message={t('staffAccess.message', { name: business.name })}
      action={{
        label: t('staffAccess.open'),
        onPress: () => openBusiness(business),
      }}
    />
  )
}
