import type { VNode } from 'preact'
import {
  MAX_LINE_QUANTITY,
  type QuoteLine,
} from '../../../modules/checkout/quote.js'
import type { OrderReview } from '../../../modules/storefront/order-review.js'
import { Notice } from '../../shared/components/status.js'
import { useTranslator } from '../../shared/use-translator.js'
import { getLineName } from '../line-name.js'

export function StockNotices({
  review: { adjustedLines, quote },
}: {
  review: OrderReview
}): VNode {
  const t = useTranslator('checkout')
  const reservedText = useTranslator('web')('errors.stock_reserved')
  function describeAdjustment(line: QuoteLine): string {
    if (line.shortage === 'removed') return t('stock.gone')
    const name = getLineName(line)
    return line.variant.stock > 0
      ? t('stock.reduced', { name, count: line.variant.stock })
      : t('stock.soldOut', { name })
  }
  const messages = [
    ...adjustedLines.map(describeAdjustment),
    ...quote.lines
      .filter((line) => line.shortage === 'reserved')
      .map((line) => `${getLineName(line)}: ${reservedText}`),
  ]
  return (
    <>
      {[...new Set(messages)].map((message) => (
        <Notice tone="warning">{message}</Notice>
      ))}
    </>
  )
}

export function InvalidQuantityNotice(): VNode {
  const t = useTranslator('checkout')
  return (
    <Notice tone="danger">
      {t('invalidQuantity', { max: MAX_LINE_QUANTITY })}
    </Notice>
  )
}
