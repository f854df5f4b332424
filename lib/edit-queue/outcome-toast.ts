import { t } from 'i18next'

import { showToast } from '../toast'
import type { EditOutcome } from './edit-type'

export function showOutcomeToast(
  { status }: EditOutcome<unknown>,
  syncedMessage: string = t('common:saved'),
): void {
  showToast(status === 'synced' ? syncedMessage : t('sync:queuedToast'))
}
