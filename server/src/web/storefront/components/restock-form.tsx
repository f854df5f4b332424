import type { VNode } from 'preact'
import type { Variant } from '../../../db/schema/catalog.js'
import { Button } from '../../shared/components/button.js'
import { EmailField, SelectField } from '../../shared/components/fields.js'
import { Form } from '../../shared/components/form.js'
import { Notice } from '../../shared/components/status.js'
import { useTranslator } from '../../shared/use-translator.js'
import type { EmailFormState } from './shop-details.js'

interface RestockFormProps {
  productPath: string
  soldOutVariants: Variant[]
  isProductSoldOut: boolean
  form: EmailFormState
}

export function RestockForm({
  productPath,
  soldOutVariants,
  isProductSoldOut,
  form,
}: RestockFormProps): VNode {
  const t = useTranslator('storefront')
  if (form === 'done') {
    return (
      <div id="restock">
        <Notice tone="success">{t('restock.done')}</Notice>
      </div>
    )
  }
  const options = soldOutVariants.map(({ id, size, color }) => ({
    value: id,
    label: [size, color].filter(Boolean).join(', ') || t('product.standard'),
  }))
  const fields = (
    <Form action={`${productPath}/restock#restock`} state={form}>
      {isProductSoldOut && options.length === 1 ? (
        <input type="hidden" name="variantId" value={options[0]?.value} />
      ) : (
        <SelectField
          name="variantId"
          label={t('restock.variant')}
          options={options}
        />
      )}
      <EmailField
        name="email"
        label={t('subscribe.email')}
        hint={t('restock.hint')}
        button={<Button>{t('restock.submit')}</Button>}
      />
    </Form>
  )
  return isProductSoldOut ? (
    <section class="subscribe stack" id="restock">
      <h2>{t('restock.title')}</h2>
      {fields}
    </section>
  ) : (
    <details class="disclosure" id="restock" open={Boolean(form?.error)}>
      <summary class="link">{t('restock.other')}</summary>
      {fields}
    </details>
  )
}
