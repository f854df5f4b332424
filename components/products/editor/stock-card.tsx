import { useCallback, type ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ProductVariant } from '@/api/generated'
import { FieldError, SwitchField } from '@/components/form'
import { Button, Card, Sheet } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import type { ProductForm } from '@/hooks/use-product-form'
import {
  getVariantLabel,
  type VariantDraft,
} from '@/lib/products/variant-options'

import { StockRow } from './stock-row'
import { VariantOptionsForm } from './variant-options-form'

interface StockCardProps {
  form: ProductForm
  savedVariants: ProductVariant[]
}

export function StockCard({
  form: { control, getValues },
  savedVariants,
}: StockCardProps): ReactElement {
  const { t } = useTranslation(['products', 'common'])
  const {
    field: { value: variants, onChange },
    fieldState,
  } = useController({ control, name: 'variants' })
  const isUnlimited = useWatch({ control, name: 'unlimited' })
  const optionsSheet = useDisclosure()
  const hasOptions = variants.some((variant) => getVariantLabel(variant) !== '')

  const setStock = useCallback(
    (variantId: string, stock: number): void =>
      onChange(
        getValues('variants').map((variant) =>
          variant.id === variantId ? { ...variant, stock } : variant,
        ),
      ),
    [getValues, onChange],
  )

  function renderVariant(variant: VariantDraft): ReactElement {
    const savedVariant = savedVariants.find(({ id }) => id === variant.id)
    return (
      <StockRow
        key={variant.id}
        variantId={variant.id}
        label={getVariantLabel(variant) || t('variants.single')}
        stock={isUnlimited ? null : variant.stock}
        waitingBuyerCount={savedVariant?.waitingBuyerCount ?? 0}
        onStockChange={setStock}
      />
    )
  }

  return (
    <Card
      title={hasOptions ? t('variants.title') : t('variants.stockTitle')}
      action={
        hasOptions && (
          <Button
            variant="link"
            label={t('common:actions.edit')}
            accessibilityLabel={t('variants.edit')}
            onPress={optionsSheet.open}
          />
        )
      }
      className="gap-1.5 pb-2"
    >
      {(hasOptions || !isUnlimited) && (
        <View>{variants.map(renderVariant)}</View>
      )}
      <FieldError message={fieldState.error?.message} />
      <SwitchField
        control={control}
        name="unlimited"
        label={t('variants.unlimited')}
      />
      {!hasOptions && (
        <Button
          variant="link"
          icon="plus"
          label={t('variants.add')}
          className="self-start"
          onPress={optionsSheet.open}
        />
      )}
      <Sheet
        isOpen={optionsSheet.isOpen}
        onClose={optionsSheet.close}
        title={t('variants.title')}
        description={t('variants.sheetDescription')}
        hasUnsavedChanges
      >
        <VariantOptionsForm
          variants={variants}
          onSubmit={(nextVariants) => {
            onChange(nextVariants)
            optionsSheet.close()
          }}
        />
      </Sheet>
    </Card>
  )
}
