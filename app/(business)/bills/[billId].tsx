import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BillCustomerCard, BillLinesCard } from '@/components/bills/bill-cards'
import { BillMenu, BillNextButton } from '@/components/bills/bill-controls'
import { BillNotices } from '@/components/bills/bill-notices'
import { BillSheets, type BillSheetName } from '@/components/bills/bill-sheets'
import { BillTimelineCard } from '@/components/bills/bill-timeline-card'
import { QueryState, StackScreen } from '@/components/layout'
import { useBill } from '@/hooks/use-bills'

export default function BillScreen(): ReactElement {
  const { t } = useTranslation('bills')
  const { billId } = useLocalSearchParams<{ billId: string }>()
  const [openSheet, setOpenSheet] = useState<BillSheetName | null>(null)
  const query = useBill(billId)
  const actionProps = query.data && {
    bill: query.data,
    onOpenSheet: setOpenSheet,
  }

  return (
    <StackScreen
      title={query.data?.number ?? t('bill')}
      headerRight={actionProps && <BillMenu {...actionProps} />}
      footer={actionProps && <BillNextButton {...actionProps} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(bill) => (
          <>
            <BillCustomerCard bill={bill} />
            <BillNotices bill={bill} onOpenSheet={setOpenSheet} />
            <BillLinesCard bill={bill} />
            <BillTimelineCard bill={bill} />
            <BillSheets
              bill={bill}
              openSheet={openSheet}
              onClose={() => setOpenSheet(null)}
            />
          </>
        )}
      </QueryState>
    </StackScreen>
  )
}
