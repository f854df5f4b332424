import { t } from 'i18next'

import { signOut as revokeSession } from '@/api/generated'
import { useActiveBusinessStore } from '@/stores/active-business.store'
import { useSessionStore, type Session } from '@/stores/session.store'

import { getDeviceServices } from './device-services'
import { deleteDrafts } from './drafts/draft-storage'
import { removeEdits } from './edit-queue/queue-storage'
import { deleteAllBulkDrafts, deleteBulkDraft } from './products/bulk-draft'
import { createBusinessFilter, queryClient } from './query-client'
import { deleteCache, startCachePersistence } from './query-persistence'
import { showToast } from './toast'

const SESSION_KEY = 'rafu.session'
const REVOCATION_TIMEOUT_MS = 3000

async function activateSession(session: Session): Promise<void> {
  await startCachePersistence(session.user.id)
  useSessionStore.setState(session)
}

export async function restoreSession(): Promise<void> {
  const storedSession =
    await getDeviceServices().secureStorage.getItem(SESSION_KEY)
  if (storedSession) await activateSession(JSON.parse(storedSession) as Session)
}

export async function signIn({ token, user }: Session): Promise<void> {
  await getDeviceServices().secureStorage.setItem(
    SESSION_KEY,
    JSON.stringify({ token, user }),
  )
  await activateSession({ token, user })
}

async function endSession(): Promise<void> {
  const { secureStorage, fileStorage } = getDeviceServices()
  useSessionStore.setState({ token: null, user: null })
  useActiveBusinessStore.getState().setBusinessId(null)
  await Promise.all([deleteCache(), secureStorage.removeItem(SESSION_KEY)])
  fileStorage.deleteTemporaryFiles()
}

/** Handles a 401. The user's drafts and queued edits return after their next sign-in. */
export async function expireSession(): Promise<void> {
  showToast(t('errors:codes.unauthenticated'), 'info')
  await endSession()
}

/** Deletes the user's cache, drafts and queued edits, with or without a connection. */
export async function signOut(): Promise<void> {
  const { token, user } = useSessionStore.getState()
  await endSession()
  await removeEdits((edit) => edit.userId === user?.id)
  deleteDrafts((draft) => draft.userId === user?.id)
  deleteAllBulkDrafts()
  // Offline, the token is still gone from the phone and expires on the server.
  await revokeSession({
    headers: { Authorization: `Bearer ${token}` },
    timeout: REVOCATION_TIMEOUT_MS,
    throwOnError: false,
  })
}

/** Deletes what the phone holds of a business that the user lost access to. */
export async function deleteBusinessData(businessId: string): Promise<void> {
  const { user } = useSessionStore.getState()
  const activeBusiness = useActiveBusinessStore.getState()
  if (activeBusiness.businessId === businessId) {
    activeBusiness.setBusinessId(null)
    showToast(t('errors:codes.access_revoked'), 'info')
  }
  queryClient.removeQueries(createBusinessFilter(businessId))
  deleteDrafts(
    (draft) => draft.userId === user?.id && draft.businessId === businessId,
  )
  deleteBulkDraft(businessId)
  getDeviceServices().fileStorage.deleteTemporaryFiles()
  await removeEdits(
    (edit) => edit.userId === user?.id && edit.businessId === businessId,
  )
  await queryClient.resetQueries({ queryKey: [{ _id: 'listBusinesses' }] })
}
