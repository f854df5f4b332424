import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ProductVariant } from '@/api/generated'
import { FieldError, SwitchField } from '@/components/form'
import { Button, Card, Sheet, Stepper, Text } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import type { ProductForm } from '@/hooks/use-product-form'
import {
  getVariantLabel,
  type VariantDraft,
} from '@/lib/products/variant-options'

import { VariantOptionsForm } from './variant-options-form'

interface StockCardProps {
  control: ProductForm['control']
  savedVariants: ProductVariant[]
}

export function StockCard({
  control,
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

  function renderVariant(variant: VariantDraft): ReactElement {
    const label = getVariantLabel(variant) || t('variants.single')
    const waitingCount =
      savedVariants.find(({ id }) => id === variant.id)?.waitingBuyerCount ?? 0
    const setStock = (stock: number): void =>
      onChange(
        variants.map((other) =>
          other === variant ? { ...variant, stock } : other,
        ),
      )
    return (
      <View
        key={variant.id}
        className="min-h-14 flex-row items-center gap-3 border-b border-border py-1.5"
      >
        <View className="flex-1">
          <Text weight="medium">{label}</Text>
          {waitingCount > 0 && (
            <Text variant="caption" color="info">
              {t('waitingBuyers', { count: waitingCount })}
            </Text>
          )}
        </View>
        {!isUnlimited && (
          <Stepper label={label} value={variant.stock} onChange={setStock} />
        )}
      </View>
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
