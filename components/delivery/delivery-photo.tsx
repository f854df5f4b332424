import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getApiUrl } from '@/api/http-client'
import { Badge, Image, Pressable, Sheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useSessionStore } from '@/stores/session.store'

export function DeliveryPhoto({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation('delivery')
  const { id: businessId } = useActiveBusiness()
  const token = useSessionStore((state) => state.token)
  const sheet = useDisclosure()
  const imageProps = {
    source: `${getApiUrl()}/businesses/${businessId}/orders/${orderId}/delivery-photo`,
    headers: { Authorization: `Bearer ${token}` },
  }

  return (
    <>
      <Pressable aria-label={t('photo.open')} onPress={sheet.open}>
        <Image {...imageProps} className="h-44" />
        <Badge
          icon="maximize-2"
          label={t('photo.title')}
          className="absolute bottom-2 left-2"
        />
      </Pressable>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('photo.title')}
      >
        <Image
          {...imageProps}
          label={t('photo.title')}
          contentFit="contain"
          className="aspect-[3/4] w-full"
        />
      </Sheet>
    </>
  )
}
