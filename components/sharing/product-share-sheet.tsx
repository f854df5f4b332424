import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Notice } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useMoney } from '@/hooks/use-money'
import type { LocalProduct } from '@/lib/products/local-product'

import { LinkShareSheet } from './link-share-sheet'
import { StatusImageSheet } from './status-image-sheet'

interface ProductShareSheetProps {
  /** Null while the sheet is closed. */
  product: LocalProduct | null
  onClose: () => void
  isJustPublished?: boolean
}

export function ProductShareSheet({
  product,
  onClose,
  isJustPublished = false,
}: ProductShareSheetProps): ReactElement {
  const { t } = useTranslation(['sharing', 'sync'])
  const { formatMoney } = useMoney()
  const statusSheet = useDisclosure()
  const details = {
    name: product?.name ?? '',
    price: formatMoney(product?.price ?? 0),
    url: product?.url ?? '',
  }

  return (
    <>
      <LinkShareSheet
        isOpen={details.url !== ''}
        onClose={onClose}
        title={isJustPublished ? t('product.newTitle') : t('product.title')}
        description={t('product.summary', details)}
        url={details.url}
        message={t('product.message', details)}
        notice={
          !product?.active && (
            <Notice
              tone="warning"
              icon="eye-off"
              message={t('product.hidden')}
            />
          )
        }
      >
        <Button
          label={t('status.title')}
          icon="image"
          variant="secondary"
          size="small"
          className="grow"
          requiresConnection
          // The server would draw the old price.
          disabledReason={product?.isWaiting ? t('sync:waiting') : undefined}
          onPress={statusSheet.open}
        />
      </LinkShareSheet>
      <StatusImageSheet
        isOpen={statusSheet.isOpen}
        onClose={statusSheet.close}
        productIds={product ? [product.id] : []}
      />
    </>
  )
}
