import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { claimBillReceipt, type BillDetail } from '@/api/generated'
import {
  resendBillMutation,
  retryBillRefundMutation,
  voidBillMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { MessagePreview } from '@/components/orders/sheets/message-preview'
import { ReceiptCodeForm } from '@/components/orders/sheets/receipt-code-form'
import { LinkShareSheet } from '@/components/sharing/link-share-sheet'
import { ConfirmSheet, Notice, Sheet } from '@/components/ui'
import { useBillPath } from '@/hooks/use-bills'
import { showToast } from '@/lib/toast'

export type BillSheetName = BillDetail['actions'][number] | 'share'

interface BillSheetsProps {
  bill: BillDetail
  openSheet: BillSheetName | null
  onClose: () => void
}

export function BillSheets({
  bill,
  openSheet,
  onClose,
}: BillSheetsProps): ReactElement {
  const { t } = useTranslation('bills')
  const path = useBillPath(bill.id)
  const values = { number: bill.number, name: bill.customerName }
  const mutations = {
    resend: useMutation(resendBillMutation()),
    void: useMutation(voidBillMutation()),
    retry_refund: useMutation(retryBillRefundMutation()),
  }

  function getConfirmProps(
    action: keyof typeof mutations,
  ): Parameters<typeof ConfirmSheet>[0] {
    function handleSuccess(): void {
      onClose()
      showToast(t(`toast.${action}`, values))
    }
    return {
      isOpen: openSheet === action,
      onClose,
      title: t(`sheet.${action}.title`, values),
      confirmLabel: t(`sheet.${action}.confirm`),
      requiresConnection: true,
      isLoading: mutations[action].isPending,
      onConfirm: () =>
        mutations[action].mutate({ path }, { onSuccess: handleSuccess }),
    }
  }

  return (
    <>
      <ConfirmSheet {...getConfirmProps('resend')}>
        <MessagePreview
          label={t('sheet.resend.preview', values)}
          text={bill.shareText}
        />
      </ConfirmSheet>
      <ConfirmSheet
        {...getConfirmProps('void')}
        message={t('sheet.void.message', values)}
        cancelLabel={t('sheet.void.cancel')}
        isDestructive
      >
        {bill.hasUnconfirmedPayment && (
          <Notice
            tone="warning"
            message={t('sheet.void.unconfirmed', values)}
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        {...getConfirmProps('retry_refund')}
        message={t('sheet.retry_refund.message', values)}
      />
      <Sheet
        isOpen={openSheet === 'enter_mpesa_code'}
        onClose={onClose}
        title={t('action.enter_mpesa_code')}
      >
        <ReceiptCodeForm
          payable={bill}
          payerName={bill.customerName}
          namespace="bills"
          claimReceipt={(body) =>
            claimBillReceipt({ path, body, throwOnError: true })
          }
          onClose={onClose}
        />
      </Sheet>
      <LinkShareSheet
        isOpen={openSheet === 'share'}
        onClose={onClose}
        title={t('sheet.share.title', values)}
        url={bill.url}
        message={bill.shareText}
      />
    </>
  )
}
