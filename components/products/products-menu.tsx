import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SiteShareSheet } from '@/components/sharing/site-share-sheet'
import { ActionSheet, IconButton } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'

export function ProductsMenu({
  onSelect,
}: {
  onSelect: () => void
}): ReactElement {
  const { t } = useTranslation(['products', 'common'])
  const menuSheet = useDisclosure()
  const shareSheet = useDisclosure()
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common:actions.moreActions')}
        onPress={menuSheet.open}
      />
      <ActionSheet
        isOpen={menuSheet.isOpen}
        onClose={menuSheet.close}
        title={t('title')}
        actions={[
          {
            label: t('menu.bulk'),
            description: t('menu.bulkHint'),
            icon: 'layers',
            tone: 'warning',
            onPress: () => router.push('/product/bulk'),
          },
          {
            label: t('menu.select'),
            description: t('menu.selectHint'),
            icon: 'check-square',
            tone: 'info',
            onPress: onSelect,
          },
          {
            label: t('menu.shareSite'),
            icon: 'share-2',
            tone: 'success',
            onPress: shareSheet.open,
          },
        ]}
      />
      <SiteShareSheet isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
    </>
  )
}
