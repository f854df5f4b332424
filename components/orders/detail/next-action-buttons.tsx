import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { OrderAction } from '@/api/generated'
import { Button } from '@/components/ui'

import { ACTION_ICONS } from './order-menu'

interface NextActionButtonsProps {
  nextAction: OrderAction
  /** A failed delivery can end in two ways, so both are offered. */
  canReturnItems: boolean
  onAction: (action: OrderAction) => void
}

export function NextActionButtons({
  nextAction,
  canReturnItems,
  onAction,
}: NextActionButtonsProps): ReactElement {
  const { t } = useTranslation('orders')
  return (
    <>
      <Button
        icon={ACTION_ICONS[nextAction]}
        label={t(`action.${nextAction}`)}
        requiresConnection
        onPress={() => onAction(nextAction)}
      />
      {canReturnItems && (
        <Button
          variant="secondary"
          label={t('action.return_items')}
          requiresConnection
          onPress={() => onAction('return_items')}
        />
      )}
    </>
  )
}
