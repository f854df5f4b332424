import { useCallback, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { OrderQuote } from '@/api/generated'
import { FieldError } from '@/components/form'
import { Button, Card, Sheet } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import {
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  type DraftLine,
  type OrderForm,
} from '@/schemas/order.schema'

import { LineRow } from './line-row'
import { ProductPicker } from './product-picker'

export function LinesCard({
  form: { control, getValues },
  quote,
}: {
  form: OrderForm
  quote: OrderQuote | undefined
}): ReactElement {
  const { t } = useTranslation('orders')
  const picker = useDisclosure()
  const {
    field: { value: lines, onChange },
    fieldState,
  } = useController({ control, name: 'lines' })

  const setQuantity = useCallback(
    (variantId: string, quantity: number): void =>
      onChange(
        getValues('lines')
          .map((line) =>
            line.variantId === variantId ? { ...line, quantity } : line,
          )
          .filter((line) => line.quantity > 0),
      ),
    [getValues, onChange],
  )

  function addLine(newLine: DraftLine): void {
    picker.close()
    const existingLine = lines.find(
      ({ variantId }) => variantId === newLine.variantId,
    )
    if (existingLine)
      setQuantity(
        newLine.variantId,
        Math.min(existingLine.quantity + 1, MAX_LINE_QUANTITY),
      )
    else onChange([...lines, newLine])
  }

  function renderLine(line: DraftLine): ReactElement {
    const quotedLine = quote?.lines.find(
      ({ variantId }) => variantId === line.variantId,
    )
    const error = quotedLine?.shortage
      ? t(`new.shortage.${quotedLine.shortage}`, {
          available: quotedLine.available,
        })
      : undefined
    return (
      <LineRow
        key={line.variantId}
        {...line}
        unitPrice={quotedLine?.unitPrice ?? line.unitPrice}
        error={error}
        onQuantityChange={setQuantity}
      />
    )
  }

  return (
    <Card title={t('new.items')}>
      {lines.map(renderLine)}
      <Button
        variant="secondary"
        size="small"
        icon="plus"
        label={t(lines.length === 0 ? 'new.chooseProduct' : 'new.addAnother')}
        disabledReason={
          lines.length >= MAX_ORDER_LINES
            ? t('new.tooManyLines', { limit: MAX_ORDER_LINES })
            : undefined
        }
        onPress={picker.open}
      />
      <FieldError message={fieldState.error?.message} />
      <Sheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={t('new.chooseProduct')}
        isFullHeight
      >
        <ProductPicker onPick={addLine} />
      </Sheet>
    </Card>
  )
}
