import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { signOutEverywhere } from '@/api/generated'
import { ConfirmSheet, ListGroup, ListRow, Notice } from '@/components/ui'
import { useUnsyncedEdits } from '@/hooks/use-edit-queue'
import { openPrivacyPolicy } from '@/lib/privacy-policy'
import { signOut } from '@/lib/session'
import { useActiveBusinessStore } from '@/stores/active-business.store'
import { useBulkDraftStore } from '@/stores/bulk-draft.store'

export function AccountActions(): ReactElement {
  const { t } = useTranslation('settings')
  const editCount = useUnsyncedEdits().length
  const draftItemCount = useBulkDraftStore(
    (drafts) => Object.values(drafts).flat().length,
  )
  const hasActiveBusiness = useActiveBusinessStore(
    (state) => state.businessId !== null,
  )
  const [action, setAction] = useState<'signOut' | 'signOutEverywhere' | null>(
    null,
  )

  const endSessions = useMutation({
    mutationFn: async () => {
      if (action === 'signOutEverywhere')
        await signOutEverywhere({ throwOnError: true })
      await signOut()
    },
    meta: { skipInvalidation: true },
  })

  function reviewEdits(): void {
    setAction(null)
    router.push('/pending-edits')
  }

  return (
    <>
      <ListGroup title={t('account')}>
        <ListRow
          icon="shield"
          title={t('privacyPolicy')}
          onPress={openPrivacyPolicy}
        />
        <ListRow
          icon="log-out"
          title={t('signOut.action')}
          onPress={() => setAction('signOut')}
        />
        <ListRow
          icon="smartphone"
          title={t('signOutEverywhere.action')}
          subtitle={t('signOutEverywhere.hint')}
          onPress={() => setAction('signOutEverywhere')}
        />
        <ListRow
          icon="trash-2"
          isDestructive
          title={t('deletion.action')}
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={action !== null}
        onClose={() => setAction(null)}
        title={t(`${action ?? 'signOut'}.title`)}
        message={t(`${action ?? 'signOut'}.message`)}
        confirmLabel={t(`${action ?? 'signOut'}.action`)}
        isDestructive
        isLoading={endSessions.isPending}
        requiresConnection={action === 'signOutEverywhere'}
        onConfirm={() => endSessions.mutate()}
      >
        {editCount > 0 && (
          <Notice
            tone="warning"
            message={t('unsynced.message', { count: editCount })}
            action={
              hasActiveBusiness
                ? { label: t('unsynced.review'), onPress: reviewEdits }
                : undefined
            }
          />
        )}
        {draftItemCount > 0 && (
          <Notice
            tone="warning"
            message={t('unsynced.draftItems', { count: draftItemCount })}
          />
        )}
      </ConfirmSheet>
    </>
  )
}
