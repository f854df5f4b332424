import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BillEditor } from '@/components/bills/bill-editor'
import { LoadingScreen } from '@/components/layout'
import { useBill } from '@/hooks/use-bills'

export default function NewBillScreen(): ReactElement {
  const { sourceBillId } = useLocalSearchParams<{ sourceBillId?: string }>()
  return sourceBillId ? (
    <BillCopyEditor billId={sourceBillId} />
  ) : (
    <BillEditor />
  )
}

function BillCopyEditor({ billId }: { billId: string }): ReactElement {
  const { t } = useTranslation('bills')
  const query = useBill(billId)
  if (!query.data) return <LoadingScreen title={t('new.title')} query={query} />
  return <BillEditor sourceBill={query.data} />
}
