import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getIdVerificationOptions } from '@/api/generated/@tanstack/react-query.gen'
import { IdForm } from '@/components/id-verification/id-form'
import { IdStatus } from '@/components/id-verification/id-status'
import { QueryState, StackScreen } from '@/components/layout'
import { Button, CardSkeleton } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'

export default function IdVerificationScreen(): ReactElement {
  const { t } = useTranslation('id-verification')
  const { id: businessId } = useActiveBusiness()
  const query = useQuery(getIdVerificationOptions({ path: { businessId } }))

  if (query.data?.status === 'none' || query.data?.status === 'rejected')
    return <IdForm verification={query.data} />
  return (
    <StackScreen
      title={t('title')}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            label={t('openPayouts')}
            onPress={() => router.dismissTo('/payouts')}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<CardSkeleton lineCount={4} />}>
        {(verification) => <IdStatus verification={verification} />}
      </QueryState>
    </StackScreen>
  )
}
