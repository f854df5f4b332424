import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui'
import { openExternalUrl } from '@/lib/external-links'

export function ContactButtons({
  phone,
  whatsappUrl,
}: {
  phone: string
  whatsappUrl: string
}): ReactElement {
  const { t } = useTranslation('orders')
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        size="small"
        icon="message-circle"
        label={t('contact.whatsapp')}
        className="min-w-[45%] grow"
        onPress={() => openExternalUrl(whatsappUrl)}
      />
      <Button
        variant="secondary"
        size="small"
        icon="phone"
        label={t('contact.call')}
        className="min-w-[45%] grow"
        onPress={() => openExternalUrl(`tel:${phone}`)}
      />
    </View>
  )
}
