import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryList, StackScreen } from '@/components/layout'
import { LinkCard } from '@/components/tracking-links/link-card'
import {
  LinkSheets,
  type LinkSelection,
} from '@/components/tracking-links/link-sheets'
import { NewLinkSheet } from '@/components/tracking-links/new-link-sheet'
import {
  Button,
  CardFan,
  CardSkeleton,
  EmptyState,
  Text,
} from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import { usePagedItems } from '@/hooks/use-paged-items'
import { useTrackingLinks } from '@/hooks/use-tracking-links'

export default function TrackingLinksScreen(): ReactElement {
  const { t } = useTranslation('tracking-links')
  const query = useTrackingLinks()
  const links = usePagedItems(query.data)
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
        skeleton={
          <>
            <CardSkeleton />
            <CardSkeleton />
            <CardSkeleton />
          </>
        }
        empty={
          <EmptyState
            illustration={
              <CardFan icons={['instagram', 'link', 'trending-up']} />
            }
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
