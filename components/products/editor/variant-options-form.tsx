import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldError } from '@/components/form'
import { Button } from '@/components/ui'
import {
  MAX_OPTION_LENGTH,
  MAX_VARIANT_COUNT,
} from '@/constants/product.constant'
import {
  combineVariants,
  listUniqueOptions,
  splitOptions,
  type VariantDraft,
} from '@/lib/products/variant-options'

import { listSelectedOptions, OptionPicker } from './option-picker'

const COMMON_SIZES = ['S', 'M', 'L', 'XL', 'XXL']

interface VariantOptionsFormProps {
  variants: VariantDraft[]
  onSubmit: (variants: VariantDraft[]) => void
}

export function VariantOptionsForm({
  variants,
  onSubmit,
}: VariantOptionsFormProps): ReactElement {
  const { t } = useTranslation(['products', 'common'])
  const currentSizes = listUniqueOptions(variants.map(({ size }) => size))
  const currentColors = listUniqueOptions(variants.map(({ color }) => color))
  const [sizeSelection, setSizeSelection] = useState({
    options: currentSizes,
    typedText: '',
  })
  const [colorSelection, setColorSelection] = useState({
    options: currentColors,
    typedText: '',
  })
  const sizes = listSelectedOptions(sizeSelection)
  const colors = listSelectedOptions(colorSelection)

  const getLengthError = (options: string[]): string | undefined =>
    options.some((option) => option.length > MAX_OPTION_LENGTH)
      ? t('variants.tooLong', { limit: MAX_OPTION_LENGTH })
      : undefined
  const sizeError = getLengthError(sizes)
  const colorError = getLengthError(colors)
  const combinationCount =
    Math.max(sizes.length, 1) * Math.max(colors.length, 1)
  const countError =
    combinationCount > MAX_VARIANT_COUNT
      ? t('variants.tooMany', { combinationCount, limit: MAX_VARIANT_COUNT })
      : undefined

  return (
    <>
      <OptionPicker
        label={t('variants.sizes')}
        inputLabel={t('variants.otherSizes')}
        addLabel={t('variants.addSizes')}
        placeholder={t('variants.sizePlaceholder')}
        suggestions={[...COMMON_SIZES, ...currentSizes]}
        error={sizeError}
        value={sizeSelection}
        onChange={setSizeSelection}
      />
      <OptionPicker
        label={t('variants.colors')}
        inputLabel={t('variants.otherColors')}
        addLabel={t('variants.addColors')}
        placeholder={t('variants.colorPlaceholder')}
        suggestions={[
          ...currentColors,
          ...splitOptions(t('variants.colorPresets')),
        ]}
        error={colorError}
        value={colorSelection}
        onChange={setColorSelection}
      />
      <FieldError message={countError} />
      <Button
        label={t('common:actions.done')}
        isDisabled={Boolean(sizeError ?? colorError ?? countError)}
        onPress={() => onSubmit(combineVariants(variants, sizes, colors))}
      />
    </>
  )
}
