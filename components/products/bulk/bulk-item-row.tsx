import { memo, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { createFieldRef, FieldError, focusField } from '@/components/form'
import { Card, IconButton, Image, Input } from '@/components/ui'
import { MAX_OPTION_LENGTH } from '@/constants/product.constant'
import { useActiveBusiness } from '@/hooks/use-active-business'
import type { BulkForm } from '@/hooks/use-bulk-form'
import { getDraftPhoto } from '@/lib/drafts/draft-photos'

interface BulkItemRowProps {
  control: BulkForm['control']
  index: number
  photoId: string
  isLast: boolean
  onRemove: (index: number) => void
}

export const BulkItemRow = memo(function BulkItemRow({
  control,
  index,
  photoId,
  isLast,
  onRemove,
}: BulkItemRowProps): ReactElement {
  const { t } = useTranslation('products')
  const { currency } = useActiveBusiness()
  const {
    field: { ref: priceRef, value: price, onChange: setPrice },
    fieldState: { error },
  } = useController({ control, name: `items.${index}.price` })
  const {
    field: { value: size, onChange: setSize },
  } = useController({ control, name: `items.${index}.size` })
  const number = index + 1

  // Next skips the optional size.
  const returnKeyProps = isLast
    ? ({ returnKeyType: 'done' } as const)
    : ({
        returnKeyType: 'next',
        onSubmitEditing: () => focusField(control, `items.${index + 1}.price`),
      } as const)

  return (
    <Card className="flex-row p-2.5">
      <Image
        source={getDraftPhoto(photoId).uri}
        className="h-[104px] w-[88px]"
      />
      <View className="flex-1 gap-2">
        <Input
          {...returnKeyProps}
          ref={createFieldRef(control, `items.${index}.price`, priceRef)}
          aria-label={t('bulk.priceLabel', { number })}
          value={price}
          onChangeText={setPrice}
          hasError={Boolean(error)}
          prefix={currency}
          placeholder={t('price.label')}
          inputMode="decimal"
          isEmphasized
        />
        <FieldError message={error?.message} />
        <View className="flex-row items-center gap-2">
          <Input
            {...returnKeyProps}
            aria-label={t('bulk.sizeLabel', { number })}
            value={size}
            onChangeText={setSize}
            placeholder={t('bulk.size')}
            maxLength={MAX_OPTION_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            className="flex-1"
          />
          <IconButton
            icon="trash-2"
            color="muted"
            label={t('bulk.remove', { number })}
            onPress={() => onRemove(index)}
          />
        </View>
      </View>
    </Card>
  )
})
