import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OrderQuote } from '@/api/generated'
import { FieldError } from '@/components/form'
import { Button, Card, Image, Sheet, Stepper, Text } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useMoney } from '@/hooks/use-money'
import { joinLabels } from '@/lib/order-labels'
import {
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  type DraftLine,
  type OrderForm,
} from '@/schemas/order.schema'

import { ProductPicker } from './product-picker'

export function LinesCard({
  form,
  quote,
}: {
  form: OrderForm
  quote: OrderQuote | undefined
}): ReactElement {
  const { t } = useTranslation('orders')
  const { formatMoney } = useMoney()
  const picker = useDisclosure()
  const { field, fieldState } = useController({
    control: form.control,
    name: 'lines',
  })
  const lines = field.value

  function setQuantity(variantId: string, quantity: number): void {
    field.onChange(
      lines
        .map((line) =>
          line.variantId === variantId ? { ...line, quantity } : line,
        )
        .filter((line) => line.quantity > 0),
    )
  }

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
    else field.onChange([...lines, newLine])
  }

  function renderLine(line: DraftLine): ReactElement {
    const quotedLine = quote?.lines.find(
      ({ variantId }) => variantId === line.variantId,
    )
    return (
      <View key={line.variantId} className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1.5">
          <Image source={line.thumbnailUrl} className="h-12 w-12" />
          <View className="min-w-[120px] flex-1 gap-0.5">
            <Text weight="medium" numberOfLines={2}>
              {line.name}
            </Text>
            <Text variant="caption">
              {joinLabels([
                line.variantLabel,
                formatMoney(quotedLine?.unitPrice ?? line.unitPrice),
              ])}
            </Text>
          </View>
          <Stepper
            label={joinLabels([line.name, line.variantLabel])}
            value={line.quantity}
            max={MAX_LINE_QUANTITY}
            onChange={(quantity) => setQuantity(line.variantId, quantity)}
          />
        </View>
        {quotedLine?.shortage && (
          <FieldError
            message={t(`new.shortage.${quotedLine.shortage}`, {
              available: quotedLine.available,
            })}
          />
        )}
      </View>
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
