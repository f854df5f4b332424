import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { HomeNotices } from '@/components/home/home-notices'
import { HomeTitle } from '@/components/home/home-title'
import { LatestOrders } from '@/components/home/latest-orders'
import { MonthCard } from '@/components/home/month-card'
import { OpenOrders } from '@/components/home/open-orders'
import { RiderCashRow } from '@/components/home/rider-cash-row'
import { SetupChecklist } from '@/components/home/setup-checklist'
import { Shortcuts } from '@/components/home/shortcuts'
import { TodayCard } from '@/components/home/today-card'
import { QueryState, TabScreen } from '@/components/layout'
import { SiteShareSheet } from '@/components/sharing/site-share-sheet'
import { CardSkeleton, IconButton, Skeleton } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useHome } from '@/hooks/use-home'
import { requestNotificationPermissionOnce } from '@/lib/notification-permission'
import { invalidateBusinessQueries } from '@/lib/query-client'

const HOME_SKELETON = (
  <>
    <Skeleton className="h-40 rounded-2xl" />
    <CardSkeleton lineCount={3} />
    <CardSkeleton lineCount={5} />
  </>
)

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation('home')
  const { id: businessId } = useActiveBusiness()
  const query = useHome()
  const shareSheet = useDisclosure()

  function closeShareSheet(): void {
    shareSheet.close()
    // Orders can arrive once the link is shared.
    void requestNotificationPermissionOnce()
  }

  return (
    <TabScreen
      title={<HomeTitle />}
      headerRight={
        <>
          <IconButton
            icon="share-2"
            label={t('shareSite')}
            onPress={shareSheet.open}
          />
          <IconButton
            icon="bell"
            label={t('notifications')}
            badgeCount={query.data?.unreadNotificationCount}
            onPress={() => router.push('/notifications')}
          />
        </>
      }
      onRefresh={() => invalidateBusinessQueries(businessId)}
    >
      <HomeNotices />
      <QueryState query={query} skeleton={HOME_SKELETON}>
        {({ sales, payout, setupSteps }) =>
          setupSteps.length > 0 ? (
            <>
              <SetupChecklist
                steps={setupSteps}
                onShareSite={shareSheet.open}
              />
              <OpenOrders isHiddenWhenEmpty />
              <Shortcuts />
            </>
          ) : (
            <>
              {sales && <TodayCard today={sales.today} payout={payout} />}
              <OpenOrders />
              {sales && <MonthCard sales={sales} />}
              <Shortcuts />
              {sales ? (
                <RiderCashRow amount={sales.riderCashAmount} />
              ) : (
                <LatestOrders />
              )}
            </>
          )
        }
      </QueryState>
      <SiteShareSheet isOpen={shareSheet.isOpen} onClose={closeShareSheet} />
    </TabScreen>
  )
}
