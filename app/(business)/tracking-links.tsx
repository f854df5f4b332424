import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { listTrackingLinksInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryList, StackScreen } from '@/components/layout'
import { LinkCard } from '@/components/tracking-links/link-card'
import {
  LinkSheets,
  type LinkSelection,
} from '@/components/tracking-links/link-sheets'
import { NewLinkSheet } from '@/components/tracking-links/new-link-sheet'
import { Button, EmptyState, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'

export default function TrackingLinksScreen(): ReactElement {
  const { t } = useTranslation('tracking-links')
  const { id: businessId } = useActiveBusiness()
  const query = useInfiniteQuery({
    ...listTrackingLinksInfiniteOptions({ path: { businessId } }),
    initialPageParam: { path: { businessId } },
    getNextPageParam: (page) => page.nextCursor,
  })
  const links = useMemo(
    () => query.data?.pages.flatMap((page) => page.items) ?? [],
    [query.data],
  )
  const [selection, setSelection] = useState<LinkSelection | null>(null)
  const newLinkSheet = useDisclosure()

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      footer={
        <Button
          icon="plus"
          label={t('newLink')}
          requiresConnection
          onPress={newLinkSheet.open}
        />
      }
    >
      <QueryList
        query={query}
        items={links}
        keyExtractor={(link) => link.id}
        renderItem={({ item }) => (
          <LinkCard link={item} onSelect={setSelection} />
        )}
        header={
          links.length > 0 && (
            <Text variant="caption" className="px-1">
              {t('attribution')}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="link"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      <NewLinkSheet
        isOpen={newLinkSheet.isOpen}
        onClose={newLinkSheet.close}
        onCreated={(link) => setSelection({ link, sheet: 'share' })}
      />
      {selection && <LinkSheets {...selection} onSelect={setSelection} />}
    </StackScreen>
  )
}
