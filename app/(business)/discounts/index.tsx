import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DiscountCard } from '@/components/discounts/discount-card'
import {
  DiscountIllustration,
  DiscountLock,
} from '@/components/discounts/discount-lock'
import { QueryList, StackScreen } from '@/components/layout'
import { Button, CardSkeleton, EmptyState, PlanNotice } from '@/components/ui'
import { useHasFeature } from '@/hooks/use-active-business'
import { useDiscounts } from '@/hooks/use-discounts'

export default function DiscountsScreen(): ReactElement {
  const { t } = useTranslation('discounts')
  const isUnlocked = useHasFeature('discounts')
  const { query, discounts } = useDiscounts()

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      footer={
        isUnlocked && (
          <Button
            icon="plus"
            label={t('newTitle')}
            onPress={() => router.push('/discounts/new')}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={discounts}
        keyExtractor={(discount) => discount.id}
        renderItem={({ item }) => <DiscountCard discount={item} />}
        header={
          !isUnlocked &&
          discounts.length > 0 && (
            <PlanNotice
              title={t('paused.title')}
              message={t('paused.message')}
              requiredPlan="starter"
            />
          )
        }
        skeleton={
          <>
            <CardSkeleton />
            <CardSkeleton />
            <CardSkeleton />
          </>
        }
        empty={
          isUnlocked ? (
            <EmptyState
              illustration={<DiscountIllustration />}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <DiscountLock />
          )
        }
      />
    </StackScreen>
  )
}
