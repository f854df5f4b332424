import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { Button, Card, Sheet, Text } from '@/components/ui'
import { useDeviceServices } from '@/hooks/use-device-services'
import { copyLink } from '@/lib/clipboard'

const QR_CODE_SIZE = 148

interface LinkShareSheetProps {
  isOpen: boolean
  onClose: () => void
  title: string
  description?: string
  url: string
  /** What the system share sheet sends. It contains `url`. */
  message: string
  /** Shown above the QR code. */
  notice?: ReactNode
  /** Further buttons, shown beside Copy link. */
  children?: ReactNode
}

export function LinkShareSheet({
  url,
  message,
  notice,
  children,
  ...sheetProps
}: LinkShareSheetProps): ReactElement {
  const { t } = useTranslation(['sharing', 'common'])
  const { shareSheet } = useDeviceServices()

  return (
    <Sheet {...sheetProps}>
      {notice}
      <Card className="items-center">
        {/* Scanners need dark modules on white, in dark mode too. */}
        <View
          accessible
          role="img"
          aria-label={t('qrCode')}
          className="rounded-2xl bg-white p-4"
        >
          <QRCode value={url} size={QR_CODE_SIZE} />
        </View>
        <Text
          weight="medium"
          numberOfLines={2}
          className="self-stretch text-center"
        >
          {url.replace(/^https?:\/\//, '')}
        </Text>
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('common:actions.copyLink')}
          icon="copy"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => copyLink(url)}
        />
        {children}
      </View>
      <Button
        label={t('shareLink')}
        icon="share-2"
        onPress={() => shareSheet.shareText(message)}
      />
    </Sheet>
  )
}
