import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ContactFieldsCard } from '@/components/customers/contact-fields-card'
import { ChipField } from '@/components/form'
import { LANGUAGE_NAMES } from '@/constants/language.constant'
import type { BillForm } from '@/schemas/bill.schema'

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([value, label]) => ({ value, label }),
)

export function CustomerFieldsCard({ form }: { form: BillForm }): ReactElement {
  const { t } = useTranslation('bills')
  return (
    <ContactFieldsCard
      title={t('new.customer')}
      form={form}
      nameField="customerName"
      phoneField="customerPhone"
      phoneHint={t('new.phoneHint')}
    >
      <ChipField
        control={form.control}
        name="language"
        label={t('new.language')}
        options={LANGUAGE_OPTIONS}
      />
    </ContactFieldsCard>
  )
}
