import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, IconButton } from '@/components/ui'
import { copyLink } from '@/lib/clipboard'

interface LinkButtonsProps {
  url: string
  /** Tells one card's share button from another's, for screen readers. */
  name: string
  copyLabel?: string
  onShare: () => void
}

export function LinkButtons({
  url,
  name,
  copyLabel,
  onShare,
}: LinkButtonsProps): ReactElement {
  const { t } = useTranslation(['sharing', 'common'])
  return (
    <View className="flex-row items-center gap-2">
      <Button
        variant="secondary"
        size="small"
        icon="copy"
        label={copyLabel ?? t('common:actions.copyLink')}
        className="flex-1"
        onPress={() => copyLink(url)}
      />
      <IconButton
        icon="share-2"
        label={t('shareNamed', { name })}
        onPress={onShare}
      />
    </View>
  )
}
