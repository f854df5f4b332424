import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet, IconButton } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'

interface DeleteDiscountButtonProps {
  code: string
  isLoading: boolean
  onConfirm: () => void
}

export function DeleteDiscountButton({
  code,
  isLoading,
  onConfirm,
}: DeleteDiscountButtonProps): ReactElement {
  const { t } = useTranslation('discounts')
  const confirmation = useDisclosure()
  return (
    <>
      <IconButton
        icon="trash-2"
        color="danger"
        label={t('delete.action')}
        isDisabled={isLoading}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('delete.title', { code })}
        message={t('delete.message')}
        confirmLabel={t('delete.action')}
        isDestructive
        onConfirm={() => {
          confirmation.close()
          onConfirm()
        }}
      />
    </>
  )
}
