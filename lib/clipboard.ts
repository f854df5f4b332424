import { setStringAsync } from 'expo-clipboard'
import { t } from 'i18next'

import { showToast } from './toast'

export async function copyLink(url: string): Promise<void> {
  await setStringAsync(url)
  showToast(t('common:linkCopied'))
}
