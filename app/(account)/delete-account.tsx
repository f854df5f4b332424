import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { deleteAccount } from '@/api/generated'
import { checkAccountDeletionOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryState, StackScreen } from '@/components/layout'
import { DeletionBlockers } from '@/components/settings/deletion-blockers'
import { DeletionSummary } from '@/components/settings/deletion-summary'
import { Button, ConfirmSheet } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import { signOut } from '@/lib/session'
import { showToast } from '@/lib/toast'

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings')
  const confirmation = useDisclosure()
  // A cached response could hide a shop or a balance that the deletion would affect.
  const query = useQuery({
    ...checkAccountDeletionOptions(),
    staleTime: 0,
    gcTime: 0,
  })

  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount({ throwOnError: true })
      await signOut()
    },
    meta: { skipInvalidation: true },
    onSuccess: () => showToast(t('deletion.done')),
    onError: () => {
      confirmation.close()
      void query.refetch()
    },
  })

  return (
    <StackScreen
      title={t('deletion.action')}
      onRefresh={query.refetch}
      footer={
        query.data?.canDelete && (
          <Button
            variant="danger"
            label={t('deletion.confirm')}
            requiresConnection
            onPress={confirmation.open}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ canDelete, businesses }) =>
          canDelete ? (
            <DeletionSummary businesses={businesses} />
          ) : (
            <DeletionBlockers businesses={businesses} />
          )
        }
      </QueryState>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('deletion.finalTitle')}
        message={t('deletion.finalMessage')}
        confirmLabel={t('deletion.finalConfirm')}
        isDestructive
        isLoading={deletion.isPending}
        requiresConnection
        onConfirm={() => deletion.mutate()}
      />
    </StackScreen>
  )
}
